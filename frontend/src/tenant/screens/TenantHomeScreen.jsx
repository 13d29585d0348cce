import {
  Card,
  EmptyState,
  Notice,
  QuickAction,
  Section,
  StatTile,
  Text,
  TileGrid,
} from '../../components';
import { useSession } from '../../services/session/useSession';
import { HomeFrame } from '../../core/home/HomeFrame';
import { dueOn, installmentName, lateness } from '../../core/payments/wording';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';

function NoLease() {
  const { user } = useSession();
  return (
    <EmptyState icon="home-account" title={t('home.noLease')} text={t('home.noLeaseHint')}>
      <Card>
        <Text selectable variant="figure" color="accent" align="center">
          {useFormat().phone(user.phone)}
        </Text>
      </Card>
    </EmptyState>
  );
}

function NextDue({ installment, navigation }) {
  const format = useFormat();
  if (!installment) return <Notice tone="green" text={t('payments.nothingDue')} />;
  const { id, balance, overdue, payable, unit } = installment;
  const when = [dueOn(installment, format), overdue && lateness(installment)].filter(Boolean);
  return (
    <TileGrid>
      <StatTile
        wide
        icon="wallet-outline"
        tone={overdue ? 'red' : 'green'}
        value={format.money(balance)}
        label={t('home.nextDue')}
        caption={`${installmentName(installment)} · ${format.unit(unit)}\n${when.join(' · ')}`}
        onPress={() => navigation.navigate(payable ? 'ConfirmPayment' : 'Installment', { id })}
      />
    </TileGrid>
  );
}

function Overview({ home, navigation }) {
  const format = useFormat();
  const { nextDue, overdueCount, overdueAmount, openRequests, pendingReviews } = home;
  const open = (screen, params) => () => navigation.navigate(screen, params);
  return (
    <>
      <NextDue installment={nextDue} navigation={navigation} />
      {pendingReviews > 0 && (
        <Notice
          tone="amber"
          icon="timer-sand"
          text={t('home.awaitingReview', { count: pendingReviews })}
          action={{ title: t('home.follow'), onPress: open('Pay') }}
        />
      )}
      <TileGrid>
        <StatTile
          icon="calendar-alert"
          tone={overdueCount > 0 ? 'amber' : 'purple'}
          value={overdueCount}
          label={t('home.overdueCount')}
          caption={overdueCount > 0 && format.money(overdueAmount)}
          onPress={open('Pay')}
        />
        <StatTile
          icon="wrench-outline"
          tone="blue"
          value={openRequests}
          label={t('home.openRequests')}
          onPress={open('Maintenance')}
        />
      </TileGrid>
      <Section title={t('home.quickActions')}>
        <TileGrid>
          {nextDue && (
            <QuickAction
              icon="calendar-month-outline"
              label={t('home.schedule')}
              onPress={open('Schedule', { leaseId: nextDue.leaseId })}
            />
          )}
          <QuickAction
            icon="file-document-outline"
            tone="blue"
            label={t('home.contracts')}
            onPress={open('Contracts')}
          />
          <QuickAction
            icon="hammer-wrench"
            tone="amber"
            label={t('home.newRequest')}
            onPress={open('NewRequest')}
          />
        </TileGrid>
      </Section>
    </>
  );
}

export default function TenantHomeScreen({ navigation }) {
  return (
    <HomeFrame>
      {(home) => (home.leaseCount === 0 ? <NoLease /> : <Overview {...{ home, navigation }} />)}
    </HomeFrame>
  );
}

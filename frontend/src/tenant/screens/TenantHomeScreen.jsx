import { Card, EmptyState, QuickAction, Section, StatTile, Text, TileGrid } from '../../components';
import { useSession } from '../../services/session/useSession';
import { HomeFrame } from '../../core/home/HomeFrame';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { RentState } from '../components/home/RentState';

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

function Overview({ home, navigation }) {
  const format = useFormat();
  const { overdueCount, overdueAmount, openRequests } = home;
  const leaseId = (home.nextDue ?? home.underReview[0]?.lines[0])?.leaseId;
  const open = (screen, params) => () => navigation.navigate(screen, params);
  return (
    <>
      <RentState home={home} />
      <TileGrid>
        <StatTile
          icon="calendar-alert"
          tone={overdueCount > 0 ? 'red' : 'purple'}
          value={overdueCount}
          label={t('home.overdueCount', { count: overdueCount })}
          caption={overdueCount > 0 && format.money(overdueAmount)}
          onPress={open('Installments')}
        />
        <StatTile
          icon="wrench-outline"
          tone="blue"
          value={openRequests}
          label={t('home.openRequests', { count: openRequests })}
          onPress={open('OpenRequests')}
        />
      </TileGrid>
      <Section title={t('home.quickActions')}>
        <TileGrid>
          {leaseId && (
            <QuickAction
              icon="calendar-month-outline"
              label={t('home.schedule')}
              onPress={open('Schedule', { leaseId })}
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

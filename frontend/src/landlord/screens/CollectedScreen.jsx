import { addDays, addMonths } from 'rental-lease-management/rules/dates';
import { Amount, Card, IconButton, PagedList, Row, Screen, Stack, Text } from '../../components';
import { PaymentRow } from '../../core/payments/PaymentRow';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { usePayments } from '../../services/api/payments';
import { useToday } from '../../services/device/today';

/** The calendar month that lies `shift` months from a date's. */
function monthFrom(date, shift) {
  const from = addMonths(`${date.slice(0, 7)}-01`, shift);
  return { from, to: addDays(addMonths(from, 1), -1) };
}

function Period({ from, to, total, onChange }) {
  const format = useFormat();
  const today = useToday();
  const later = monthFrom(to, 1);
  return (
    <Card>
      <Row gap={0}>
        <IconButton
          icon="chevron-left"
          label={t('review.earlierMonth')}
          onPress={() => onChange(monthFrom(from, -1))}
        />
        <Stack gap={0} grow>
          <Text variant="strong" align="center">
            {format.period(from, to)}
          </Text>
          <Text variant="note" color="muted" align="center">
            {format.hijriPeriod(from, to)}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-right"
          label={t('review.laterMonth')}
          disabled={later.from > today}
          onPress={() => onChange(later)}
        />
      </Row>
      {total != null && (
        <Stack accessible gap={0}>
          <Text variant="caption" color="secondary" align="center">
            {t('review.collectedTotal')}
          </Text>
          <Amount value={total} variant="display" align="center" />
        </Stack>
      )}
    </Card>
  );
}

/** The approved payments dated in a period, which is this month unless the route gives one. */
export default function CollectedScreen({ navigation, route }) {
  const { from, to } = { ...monthFrom(useToday(), 0), ...route.params };
  const list = usePayments({ status: 'approved', from, to });
  const total = list.data?.pages[0].total;
  const empty = {
    icon: 'cash-clock',
    tone: 'gray',
    title: t('review.nothingCollected'),
    text: t('review.nothingCollectedHint'),
  };
  return (
    <Screen title={t('review.collectedTitle')} query={list} scroll={false}>
      <PagedList
        flush
        {...{ list, empty }}
        header={<Period {...{ from, to, total }} onChange={navigation.setParams} />}
        renderItem={(payment) => <PaymentRow payment={payment} />}
      />
    </Screen>
  );
}

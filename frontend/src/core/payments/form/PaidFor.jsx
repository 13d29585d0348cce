import { useState } from 'react';
import { formatFigure } from 'rental-lease-management/rules/format';
import { Amount, Button, Card, QueryState, Row, Stack, Text } from '../../../components';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { tenantOf } from '../../leases/tenantOf';
import { usePaymentStyles } from '../payments.styles';
import { byLease, installmentName, paymentName, purposeOf } from '../wording';
import { AlsoPaySheet } from './AlsoPaySheet';
import { dueOnAll } from './paymentPlan';

/** What is paid on one lease. A single installment also gives its period and its due date. */
function OnLease({ lines }) {
  const format = useFormat();
  const [first] = lines;
  const single = lines.length === 1;
  const whose = [first.party === 'landlord' && tenantOf(first), format.unit(first.unit)];
  return (
    <Stack accessible gap={0}>
      <Row align="flex-start">
        <Stack grow>
          <Text variant="heading">{single ? installmentName(first) : paymentName({ lines })}</Text>
        </Stack>
        <Amount value={dueOnAll(lines)} color={first.overdue ? 'red' : 'text'} />
      </Row>
      <Text variant="caption" color="secondary">
        {[...whose, single && purposeOf(first)].filter(Boolean).join(' · ')}
      </Text>
      {single && (
        <Text variant="note" color="muted">
          {t('payments.dueOn', { date: format.dated(first.dueDate) })}
        </Text>
      )}
    </Stack>
  );
}

/** The installments that the form pays, and the way to tick more. */
export function PaidFor({ form, plan, unresolved }) {
  const styles = usePaymentStyles();
  const [choosing, setChoosing] = useState(false);
  const { named } = plan;

  function choose(also) {
    // An amount that the user typed is what they paid, whatever they tick.
    if (plan.amount === plan.due || !form.getValues('amount')) {
      form.setValue('amount', formatFigure(dueOnAll([named[0], ...also])));
    }
    form.clearErrors('amount');
    form.setValue(
      'alsoIds',
      also.map(({ id }) => id),
    );
  }

  if (unresolved) return <QueryState query={form.schedules}>{() => null}</QueryState>;
  return (
    <Card style={styles.tight}>
      {byLease(named).map((lines) => (
        <OnLease key={lines[0].leaseId} lines={lines} />
      ))}
      {form.payable.length > 1 && (
        <Button
          compact
          variant="tinted"
          icon="playlist-plus"
          title={t(named.length > 1 ? 'payments.alsoPayChange' : 'payments.alsoPay')}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && (
        <AlsoPaySheet
          payable={form.payable}
          plan={plan}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}

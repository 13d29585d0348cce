import { isolate } from 'rental-lease-management/rules/format';
import { toHalalas } from 'rental-lease-management/rules/money';
import { Amount, Card, Divider, Stack, Text } from '../../components';
import { Figures } from '../../components/Figures';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { standingOf } from './standing';

const COLORS = { owed: 'error', ahead: 'accent', settled: 'text' };

function Caption({ lines }) {
  const text = lines.filter(Boolean).join(' ');
  return text ? (
    <Text variant="caption" color="secondary">
      {text}
    </Text>
  ) : null;
}

export function StatementSummary({ statement: { lease, today, balance, totals, deposit } }) {
  const format = useFormat();
  const { name, amount } = standingOf(balance);
  const otherParty = lease.party === 'tenant' ? lease.landlordName : lease.tenantName;
  const ofDeposit = (key, sum) => toHalalas(sum) > 0 && t(key, { amount: format.money(sum) });
  return (
    <Card>
      <Stack gap={0}>
        <Text variant="heading">{format.unit(lease.unit)}</Text>
        <Caption lines={[otherParty && isolate(otherParty)]} />
      </Stack>
      <Divider />
      <Stack accessible gap={0}>
        <Text color="secondary">{t(`statement.closing.${name}.${lease.party}`)}</Text>
        <Amount value={amount} variant="display" color={COLORS[name]} />
        <Caption lines={[t('statement.asOf', { date: format.dated(today) })]} />
        <Caption lines={[name === 'ahead' && t('statement.aheadHint')]} />
      </Stack>
      <Figures
        figures={[
          { label: t('statement.debits'), amount: totals.debit },
          { label: t('statement.credits'), amount: totals.credit },
        ]}
      />
      <Caption
        lines={[
          ofDeposit('statement.deposit', deposit.amount),
          ofDeposit('statement.depositReturned', deposit.returned),
        ]}
      />
    </Card>
  );
}

import { Amount, Badge, SettingsRow, Stack } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { outflowTitle } from './wording';

const ICONS = {
  refund: 'cash-refund',
  deposit_return: 'shield-check-outline',
  move: 'swap-horizontal',
};

const atEnd = { alignItems: 'flex-end' };

export function OutflowRow({ outflow, lease, onPress }) {
  const format = useFormat();
  const { kind, amount, paidOn, otherUnit, reversedAt } = outflow;
  const lines = [otherUnit && format.unit(otherUnit), format.date(paidOn), format.hijri(paidOn)];
  return (
    <SettingsRow
      icon={ICONS[kind]}
      tone={reversedAt ? 'gray' : 'blue'}
      title={outflowTitle(outflow, lease)}
      text={lines.filter(Boolean).join('\n')}
      onPress={onPress}
      end={
        <Stack gap={2} style={atEnd}>
          <Amount value={amount} variant="strong" color={reversedAt ? 'muted' : 'text'} />
          {reversedAt && <Badge status="reversed" label={t('credit.reversed')} />}
        </Stack>
      }
    />
  );
}

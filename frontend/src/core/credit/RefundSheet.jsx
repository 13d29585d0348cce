import { METHODS } from 'rental-lease-management/rules/enums';
import { formatFigure } from 'rental-lease-management/rules/format';
import { toHalalas } from 'rental-lease-management/rules/money';
import { refundBy } from 'rental-lease-management/rules/schemas/ledger';
import {
  AmountField,
  ChoiceField,
  DateField,
  FormSubmit,
  Notice,
  Sheet,
  Text,
  TextField,
  useServerForm,
} from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { newRefund } from '../../services/api/ledger';
import { useToday } from '../../services/device/today';
import { UnsureCredit } from './UnsureCredit';

/** Records money that the landlord paid back: `of` the credit or the deposit, up to `available`. */
export function RefundSheet({ lease, of, available, onClose }) {
  const format = useFormat();
  const today = useToday();
  const form = useServerForm({
    ...newRefund(lease.id),
    schema: refundBy(today),
    defaults: {
      of,
      amount: formatFigure(available),
      paidOn: today,
      method: 'bank_transfer',
      note: '',
    },
    doneText: t(`credit.refundDone.${of}`),
    onDone: onClose,
  });
  const { remaining } = lease.totals;
  return (
    <Sheet
      visible
      title={t(`credit.refundTitle.${of}`)}
      footer={<FormSubmit form={form} title={t(`credit.refundSubmit.${of}`)} />}
      onClose={onClose}
    >
      <Text color="secondary">{t('credit.refundHint')}</Text>
      {of === 'credit' && <UnsureCredit lease={lease} />}
      {of === 'deposit' && toHalalas(remaining) > 0 && (
        <Notice tone="amber" text={t('credit.stillOwed', { amount: format.money(remaining) })} />
      )}
      <AmountField
        form={form}
        name="amount"
        label={t('credit.amount')}
        hint={t('credit.atMost', { amount: format.money(available) })}
      />
      <DateField form={form} name="paidOn" label={t('credit.date')} max={today} />
      <ChoiceField
        form={form}
        name="method"
        label={t('credit.method')}
        options={format.options('method', METHODS)}
      />
      <TextField
        form={form}
        name="note"
        label={t('credit.note')}
        hint={t('credit.noteHint')}
        optional
      />
    </Sheet>
  );
}

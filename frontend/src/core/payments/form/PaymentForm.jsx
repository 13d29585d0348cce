import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { METHODS, SHORTFALLS } from 'rental-lease-management/rules/enums';
import {
  AmountField,
  ChoiceField,
  DateField,
  EmptyState,
  FormScreen,
  Screen,
  TextField,
} from '../../../components';
import { AttachmentField } from '../../../components/attachments';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { useToday } from '../../../services/device/today';
import { PayToCard } from '../../payTo/PayToCard';
import { FarDateNotice } from '../notices';
import { referenceLabel } from '../wording';
import { AmountNotices } from './AmountNotices';
import { PaidFor } from './PaidFor';
import { takesReference } from './usePaymentForm';

function Closed({ title, installment: { id, status } }) {
  const navigation = useNavigation();
  const details = {
    title: t('payments.installmentTitle'),
    onPress: () => navigation.replace('Installment', { id }),
  };
  return (
    <Screen title={title}>
      <EmptyState
        icon="information-outline"
        tone="blue"
        title={t(`payments.closed.${status}`)}
        action={details}
      />
    </Screen>
  );
}

/** The fields that the installments ticked, the amount and the date all bear on. */
function Sum({ form, party, unresolved }) {
  const format = useFormat();
  const name = ['alsoIds', 'amount', 'paidOn', 'shortfall'];
  const [alsoIds, amount, paidOn, shortfall] = useWatch({ control: form.control, name });
  const plan = form.planFor({ alsoIds, amount, paidOn, shortfall });
  const asksShortfall = party === 'landlord' && plan.isShort && plan.effect?.reachesLast !== false;
  return (
    <>
      <PaidFor {...{ form, plan, unresolved }} />
      {party === 'tenant' && plan.lease && (
        <PayToCard lease={plan.lease} amount={plan.amount ?? plan.due} />
      )}
      <AmountField
        form={form}
        name="amount"
        label={t('payments.amount')}
        hint={unresolved ? undefined : `${t('payments.due')}: ${format.money(plan.due)}`}
      />
      {!unresolved && <AmountNotices {...{ form, plan }} />}
      {asksShortfall && (
        <ChoiceField
          form={form}
          name="shortfall"
          label={t('review.shortfallQuestion')}
          options={SHORTFALLS.map((value) => ({ value, label: t(`review.shortfall.${value}`) }))}
        />
      )}
      <AttachmentField
        form={form}
        name="receiptPath"
        kind="receipt"
        label={t('payments.receipt')}
        optional={party === 'landlord'}
      />
      <DateField form={form} name="paidOn" label={t('payments.paidOn')} max={useToday()} />
      {plan.farDate && <FarDateNotice />}
    </>
  );
}

/** The form that both sides fill. `intro` goes above its fields. */
export function PaymentForm({ form, installment, title, submitTitle, intro }) {
  const navigation = useNavigation();
  const format = useFormat();
  const [method, alsoIds] = useWatch({ control: form.control, name: ['method', 'alsoIds'] });
  const { id, party, payable, timeline } = installment;
  if (!payable) return <Closed {...{ title, installment }} />;

  // A draft may name installments of schedules that are yet to be fetched.
  const unresolved =
    !form.schedules.data && alsoIds.some((each) => !form.payable.some((row) => row.id === each));
  const history = timeline?.length > 0 && {
    icon: 'history',
    label: t('payments.timeline'),
    onPress: () => navigation.navigate('Installment', { id }),
  };
  const submit = { title: submitTitle, disabled: unresolved };
  return (
    <FormScreen {...{ title, form, submit }} actions={[history]}>
      {intro}
      <Sum {...{ form, party, unresolved }} />
      <ChoiceField
        form={form}
        name="method"
        label={t('payments.method')}
        options={format.options('method', METHODS)}
      />
      {takesReference(method) && (
        <TextField
          ltr
          optional
          form={form}
          name="reference"
          label={referenceLabel(method)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <TextField form={form} name="note" label={t('payments.note')} optional multiline />
    </FormScreen>
  );
}

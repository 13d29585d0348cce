import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { daysBetween } from 'rental-lease-management/rules/dates';
import { isolate } from 'rental-lease-management/rules/format';
import { Badge, Button, Notice, SubmitButton } from '../../../components';
import {
  dueOn,
  installmentTitle,
  lateness,
  paymentName,
  unitsOf,
} from '../../../core/payments/wording';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { RentCard } from './RentCard';

const FIRST_FEW = 2;

const purposeLines = (payment) => [
  { icon: 'text-box-outline', text: paymentName(payment) },
  { icon: 'office-building-outline', text: unitsOf(payment) },
];

function Rejected({ payment }) {
  const navigation = useNavigation();
  const { id, amount, rejectReason, lines } = payment;
  const reason = t('home.reason', { reason: isolate(rejectReason) });
  return (
    <RentCard
      icon="cash-remove"
      tone="red"
      title={t('home.rejected')}
      amount={amount}
      lines={[
        { icon: 'alert-circle-outline', color: 'red', text: reason },
        ...purposeLines(payment),
      ]}
      onPress={() => navigation.navigate('Payment', { id })}
    >
      <SubmitButton
        title={t('payments.resubmit')}
        onPress={() =>
          navigation.navigate('ConfirmPayment', { id: lines[0].installmentId, again: id })
        }
      />
    </RentCard>
  );
}

function UnderReview({ payment }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { id, amount, seenAt, createdAt } = payment;
  const progress = seenAt
    ? { icon: 'eye-check-outline', color: 'green', text: t('home.seen') }
    : { icon: 'send-check-outline', text: t('home.sent') };
  return (
    <RentCard
      icon="timer-sand"
      tone="amber"
      title={t('home.underReview')}
      amount={amount}
      lines={[
        { ...progress, caption: format.moment(seenAt ?? createdAt) },
        ...purposeLines(payment),
      ]}
      onPress={() => navigation.navigate('Payment', { id })}
    />
  );
}

/** `variant` is that of its Confirm payment button, if it has one. */
function Due({ installment, title, today, variant }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { id, balance, overdue, dueDate, unit } = installment;
  const when = overdue
    ? lateness(installment)
    : t('home.dueIn', { count: daysBetween(today, dueDate) });
  return (
    <RentCard
      icon={overdue ? 'clock-alert-outline' : 'wallet-outline'}
      tone={overdue ? 'red' : 'green'}
      title={title}
      amount={balance}
      badge={<Badge tone={overdue ? 'red' : 'blue'} label={when} />}
      lines={[
        { icon: 'text-box-outline', text: installmentTitle(installment) },
        { icon: 'office-building-outline', text: format.unit(unit) },
        {
          icon: 'calendar-outline',
          text: dueOn(installment, format),
          caption: format.hijri(dueDate),
        },
      ]}
      onPress={() => navigation.navigate('Installment', { id })}
    >
      {variant && (
        <SubmitButton
          variant={variant}
          compact={variant !== 'primary'}
          title={t('payments.confirmTitle')}
          onPress={() => navigation.navigate('ConfirmPayment', { id })}
        />
      )}
    </RentCard>
  );
}

/** A card for each of the first few payments, so that many don't push what is due out of sight. */
function Payments({ payments, card: PaymentCard, moreText }) {
  const [all, setAll] = useState(false);
  const shown = all ? payments : payments.slice(0, FIRST_FEW);
  return (
    <>
      {shown.map((payment) => (
        <PaymentCard key={payment.id} payment={payment} />
      ))}
      {shown.length < payments.length && (
        <Button
          compact
          variant="outline"
          title={t(moreText, { total: payments.length })}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}

/** What needs the tenant first: rejected, under review, overdue, then next due. */
export function RentState({ home: { rejected, underReview, nextDue, overdue, upcoming, today } }) {
  // A rejected installment already has its card, and its button.
  const isSentBack = ({ id }) =>
    rejected.some(({ lines }) => lines.some(({ installmentId }) => installmentId === id));
  const due = [overdue, upcoming].filter((installment) => installment && !isSentBack(installment));
  const overdueTitle = overdue?.id === nextDue?.id ? 'home.oldestOverdue' : 'home.alsoOverdue';
  const canWait = rejected.length > 0 || (underReview.length > 0 && !overdue);
  return (
    <>
      <Payments payments={rejected} card={Rejected} moreText="home.allRejected" />
      <Payments payments={underReview} card={UnderReview} moreText="home.allUnderReview" />
      {due.map((installment, index) => (
        <Due
          key={installment.id}
          installment={installment}
          title={t(installment.overdue ? overdueTitle : 'home.nextDue')}
          today={today}
          variant={index === 0 && (canWait ? 'tinted' : 'primary')}
        />
      ))}
      {!nextDue && underReview.length === 0 && (
        <Notice tone="green" text={t('payments.nothingDue')} />
      )}
    </>
  );
}

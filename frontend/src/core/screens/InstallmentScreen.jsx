import { Screen, Section } from '../../components';
import { t } from '../../locales';
import { useInstallment } from '../../services/api/installments';
import { Figures } from '../../components/Figures';
import { InstallmentCard } from '../payments/InstallmentCard';
import { PaymentCard } from '../payments/PaymentCard';
import { PaymentTimeline } from '../payments/PaymentTimeline';
import { ScheduleLink } from '../payments/ScheduleLink';
import { isPositive } from '../payments/wording';
import { InstallmentActions } from '../schedule/InstallmentActions';

const figuresOf = ({ amount, paid, waived, balance, overdue }) => [
  { label: t('payments.installmentAmount'), amount },
  { label: t('payments.due'), amount: balance, color: overdue ? 'red' : 'text' },
  isPositive(paid) && { label: t('payments.paid'), amount: paid, color: 'accent' },
  isPositive(waived) && { label: t('payments.waived'), amount: waived },
];

export default function InstallmentScreen({ navigation, route }) {
  const query = useInstallment(route.params.id);
  const footer = (data) => data.payable && <InstallmentActions installment={data} />;

  function renderAttempt(attempt, installment) {
    const reviews = installment.party === 'landlord' && attempt.status === 'under_review';
    return (
      <PaymentCard
        key={attempt.id}
        payment={{ ...installment, ...attempt, installment }}
        {...(reviews && { action: t('review.review') })}
        onPress={() => navigation.navigate(reviews ? 'Review' : 'Payment', { id: attempt.id })}
      />
    );
  }

  return (
    <Screen title={t('payments.installmentTitle')} query={query} footer={footer}>
      {(installment) => (
        <>
          <InstallmentCard installment={installment} amount={null}>
            <Figures figures={figuresOf(installment)} />
          </InstallmentCard>
          {installment.attempts.length > 0 && (
            <Section title={t('payments.attempts')}>
              {installment.attempts.map((each) => renderAttempt(each, installment)).reverse()}
            </Section>
          )}
          <PaymentTimeline
            timeline={installment.timeline}
            waiting={installment.status === 'pending_review'}
          />
          <ScheduleLink leaseId={installment.leaseId} />
        </>
      )}
    </Screen>
  );
}

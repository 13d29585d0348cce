import { Screen } from '../../components';
import { Figures } from '../../components/Figures';
import { t } from '../../locales';
import { useInstallment } from '../../services/api/installments';
import { InstallmentCard } from '../payments/InstallmentCard';
import { ReasonNotice } from '../payments/notices';
import { PaymentTimeline } from '../payments/PaymentTimeline';
import { ScheduleLink } from '../payments/ScheduleLink';
import { isPositive } from '../payments/wording';
import { actionsOn } from '../schedule/InstallmentActions';
import { OtherPayments, PaidBy } from '../schedule/InstallmentPayments';

const figuresOf = ({ amount, paid, waived, balance, overdue }) => [
  { label: t('payments.installmentAmount'), amount },
  { label: t('payments.due'), amount: balance, color: overdue ? 'red' : 'text' },
  isPositive(paid) && { label: t('payments.paid'), amount: paid, color: 'accent' },
  isPositive(waived) && { label: t('payments.waived'), amount: waived },
];

function footer(installment) {
  const Actions = actionsOn(installment);
  return Actions && <Actions installment={installment} />;
}

export default function InstallmentScreen({ route }) {
  const query = useInstallment(route.params.id);
  return (
    <Screen title={t('payments.installmentTitle')} query={query} footer={footer}>
      {(installment) => (
        <>
          <InstallmentCard installment={installment} amount={null}>
            <Figures figures={figuresOf(installment)} />
          </InstallmentCard>
          <ReasonNotice rejectReason={installment.rejection?.reason} />
          <PaidBy installment={installment} />
          <OtherPayments installment={installment} />
          <PaymentTimeline record={installment} />
          <ScheduleLink leaseId={installment.leaseId} />
        </>
      )}
    </Screen>
  );
}

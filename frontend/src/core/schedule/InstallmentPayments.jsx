import { useNavigation } from '@react-navigation/native';
import { leftToRight } from 'rental-lease-management/rules/format';
import { CompactRow } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { PaymentBadge } from '../payments/badges';
import { useOpenPayment } from '../payments/opening';
import { RowsSection } from '../payments/RowsSection';
import { shownAmount } from '../payments/wording';

/** The money that fills an installment, each share leading to the payment that it is from. */
export function PaidBy({ installment: { paidBy = [], leaseId } }) {
  const navigation = useNavigation();
  const format = useFormat();
  if (paidBy.length === 0) return null;
  const voucher = format.label('documentType', 'receipt_voucher');
  return (
    <RowsSection title={t('payments.paidBy')}>
      {paidBy.map((share, index) => (
        <CompactRow
          key={index}
          icon={share.moveId ? 'swap-horizontal' : 'cash-check'}
          title={
            share.method
              ? format.label('method', share.method)
              : t(share.moveId ? 'payments.movedCredit' : 'payments.earlierPayment')
          }
          text={share.documentNumber && `${voucher} ${leftToRight(share.documentNumber)}`}
          date={share.paidOn}
          amount={share.amount}
          onPress={() =>
            share.confirmationId
              ? navigation.navigate('Payment', { id: share.confirmationId })
              : navigation.navigate('Statement', { leaseId })
          }
        />
      ))}
    </RowsSection>
  );
}

/** The payments that name an installment and put no money on it, newest first. */
export function OtherPayments({ installment: { attempts: payments, paidBy = [], party } }) {
  const format = useFormat();
  const open = useOpenPayment();
  const counted = new Set(paidBy.map(({ confirmationId }) => confirmationId));
  const others = (payments ?? []).filter(({ id }) => !counted.has(id)).reverse();
  if (others.length === 0) return null;
  return (
    <RowsSection title={t(counted.size > 0 ? 'payments.uncounted' : 'payments.past')}>
      {others.map((payment) => {
        const { id, status, method, paidOn, lines } = payment;
        const { amount, waiver } = shownAmount(payment);
        return (
          <CompactRow
            key={id}
            title={waiver ? t('payments.exempted') : format.label('method', method)}
            text={lines.length > 1 && t('payments.installmentCount', { count: lines.length })}
            date={paidOn}
            amount={amount}
            badge={<PaymentBadge payment={payment} />}
            onPress={() => open({ id, party, status })}
          />
        );
      })}
    </RowsSection>
  );
}

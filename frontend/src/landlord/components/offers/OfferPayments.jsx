import { toHalalas } from 'rental-lease-management/rules/money';
import { offerPayments, paymentTiming } from 'rental-lease-management/rules/offer';
import { DateText, Text } from '../../../components';
import { currentLocale, t } from '../../../locales';
import { PaymentTable } from '../PaymentTable';

const renderWhen = (payment) =>
  payment.dueDate ? (
    <DateText value={payment.dueDate} variant="body" />
  ) : (
    <Text>{paymentTiming(payment, currentLocale())}</Text>
  );

/** The payments of an offer, whether saved or still in the form. */
export function OfferPayments({ offer }) {
  const rows = offerPayments({ ...offer, proposedRent: toHalalas(offer.proposedRent) });
  if (rows.some(({ amount }) => amount <= 0)) return null;
  return <PaymentTable title={t('offers.payments')} rows={rows} renderWhen={renderWhen} />;
}

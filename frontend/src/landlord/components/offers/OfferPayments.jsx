import { toHalalas } from 'rental-lease-management/rules/money';
import { offerSchedule } from 'rental-lease-management/rules/schedule';
import { Text } from '../../../components';
import { t } from '../../../locales';
import { PaymentTable } from '../PaymentTable';

const renderMonth = ({ month }) => <Text>{t('offers.inMonth', { month })}</Text>;

/** The payments that an offer's terms give, whether saved or still in the form. */
export function OfferPayments({ terms }) {
  const rows = offerSchedule({ ...terms, proposedRent: toHalalas(terms.proposedRent) });
  if (rows.some(({ amount }) => amount <= 0)) return null;
  return <PaymentTable title={t('offers.payments')} rows={rows} renderWhen={renderMonth} />;
}

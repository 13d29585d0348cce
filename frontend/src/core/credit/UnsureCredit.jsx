import { Notice } from '../../components';
import { t } from '../../locales';
import { isPositive } from '../payments/wording';

/** Credit stands beside a balance only while a payment under review claims that balance. */
export function UnsureCredit({ lease }) {
  return isPositive(lease.totals.remaining) && <Notice tone="amber" text={t('credit.unsure')} />;
}

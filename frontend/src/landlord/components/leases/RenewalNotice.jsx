import { useWatch } from 'react-hook-form';
import { readPhone } from 'rental-lease-management/rules/phone';
import { Notice } from '../../../components';
import { isPositive } from '../../../core/payments/wording';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';

/** What becomes of the credit and the arrears of the `lease` that the form renews. */
export function RenewalNotice({ form, lease }) {
  const format = useFormat();
  const phone = readPhone(useWatch({ control: form.control, name: 'tenantPhone' }));
  const sameTenant = Boolean(phone) && phone === lease.tenantPhone;
  const ifAny = (key, amount) => isPositive(amount) && t(key, { amount: format.money(amount) });
  const lines = [
    t('leases.fromLease'),
    ifAny(sameTenant ? 'leases.creditFollows' : 'leases.creditStays', lease.totals.credit),
    ifAny('leases.remainderStays', lease.totals.remaining),
  ];
  return <Notice icon="autorenew" text={lines.filter(Boolean).join('\n')} />;
}

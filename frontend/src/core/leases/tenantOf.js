import { formatPhone, isolate } from 'rental-lease-management/rules/format';
import { t } from '../../locales';

/** What a landlord calls a lease's tenant. A deleted account leaves neither name nor number. */
export function tenantOf({ tenantName, tenantPhone, tenantAccountName }) {
  if (tenantAccountName) return isolate(`${tenantName} (${isolate(tenantAccountName)})`);
  if (tenantName) return isolate(tenantName);
  return tenantPhone ? formatPhone(tenantPhone) : t('leases.deletedAccount');
}

export const landlordOf = ({ landlordName }) =>
  landlordName ? isolate(landlordName) : t('leases.deletedAccount');

export const otherPartyOf = (lease) => (lease.party === 'landlord' ? tenantOf : landlordOf)(lease);

import { isolate } from 'rental-lease-management/rules/format';
import { t } from '../../locales';

export function otherPartyName({ party, landlordName, tenantName }) {
  const name = party === 'tenant' ? landlordName : tenantName;
  return name ? isolate(name) : t('leases.deletedAccount');
}

/** Why nothing reaches the other party of a request, or null while things do. */
export function absenceText({ party, otherPartyGone }) {
  if (!otherPartyGone) return null;
  if (otherPartyGone === 'off_lease') return t('requests.gone.offLease');
  return t(party === 'tenant' ? 'requests.gone.landlord' : 'requests.gone.tenant');
}

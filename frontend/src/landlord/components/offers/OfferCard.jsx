import { Badge, ListCard } from '../../../components';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';

const HURRY_DAYS = 3;

function validityLine({ status, daysLeft, validUntil }, format) {
  if (status === 'expired') {
    const text = t('offers.wasValidUntil', { date: format.date(validUntil) });
    return { icon: 'clock-alert-outline', text };
  }
  if (status !== 'draft' && status !== 'sent') return null;
  const color = daysLeft <= HURRY_DAYS ? 'amber' : 'secondary';
  return { icon: 'timer-sand', color, text: t('offers.daysLeft', { count: daysLeft }) };
}

/** `ofUnit` leaves out the unit, where the screen already names it. */
export function OfferCard({ offer, ofUnit, onPress }) {
  const format = useFormat();
  const terms = {
    duration: t('offers.months', { count: offer.durationMonths }),
    frequency: format.label('frequency', offer.frequency),
  };
  return (
    <ListCard
      title={offer.prospectName}
      badge={<Badge status={offer.status} label={format.label('offerStatus', offer.status)} />}
      lines={[
        !ofUnit && { icon: 'office-building-outline', text: format.unit(offer.unit) },
        { icon: 'calendar-range', text: t('offers.terms', terms) },
        validityLine(offer, format),
        offer.leaseId && { icon: 'file-sign', color: 'accent', text: t('offers.leased') },
      ]}
      amount={offer.proposedRent}
      amountLabel={t('leases.rent')}
      action={onPress && t('common.details')}
      onPress={onPress}
    />
  );
}

import { isolate } from 'rental-lease-management/rules/format';
import { monthCount } from 'rental-lease-management/rules/offer';
import { Badge, ListCard } from '../../../components';
import { currentLocale, t } from '../../../locales';
import { useFormat } from '../../../locales/format';

const HURRY_DAYS = 3;

function validityLine({ status, daysLeft, validUntil }, format) {
  if (status === 'expired') {
    const text = t('offers.wasValidUntil', { date: format.date(validUntil) });
    return { icon: 'clock-alert-outline', text, caption: format.hijri(validUntil) };
  }
  if (status !== 'draft' && status !== 'sent') return null;
  return {
    icon: 'timer-sand',
    color: daysLeft <= HURRY_DAYS ? 'amber' : 'secondary',
    text: t('offers.daysLeft', { count: daysLeft }),
    caption: `${t('offers.validUntil')} ${format.dated(validUntil)}`,
  };
}

/** `ofUnit` leaves out the unit, where the screen already names it. */
export function OfferCard({ offer, ofUnit, onPress }) {
  const format = useFormat();
  const term = {
    duration: monthCount(offer.durationMonths, currentLocale()),
    frequency: format.label('frequency', offer.frequency),
  };
  return (
    <ListCard
      title={isolate(offer.prospectName)}
      badge={<Badge status={offer.status} label={format.label('offerStatus', offer.status)} />}
      lines={[
        !ofUnit && { icon: 'office-building-outline', text: format.unit(offer.unit) },
        { icon: 'calendar-range', text: t('offers.term', term) },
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

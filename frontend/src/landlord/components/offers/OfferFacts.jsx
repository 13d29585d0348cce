import { riyadhClock } from 'rental-lease-management/rules/dates';
import { termEnd } from 'rental-lease-management/rules/schedule';
import { Card, DetailRows, Section } from '../../../components';
import { Prose } from '../../../components/Prose';
import { t } from '../../../locales';

/** The fields that an offer's card leaves out. */
export function OfferFacts({ offer }) {
  const { startDate, durationMonths, deposit, terms } = offer;
  const rows = [
    { label: t('offers.startDate'), date: startDate },
    { label: t('offers.endDate'), date: startDate && termEnd(startDate, durationMonths) },
    Number(deposit) > 0 && { label: t('offers.deposit'), amount: deposit },
    { label: t('offers.validUntil'), date: offer.validUntil },
    { label: t('offers.createdOn'), date: riyadhClock(offer.createdAt).date },
  ];
  return (
    <>
      <Card>
        <DetailRows rows={rows} />
      </Card>
      {terms && (
        <Section title={t('offers.terms')}>
          <Card>
            <Prose text={terms} />
          </Card>
        </Section>
      )}
    </>
  );
}

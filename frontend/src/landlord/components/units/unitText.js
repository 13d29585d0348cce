import { isolate } from 'rental-lease-management/rules/format';
import { foldForSearch } from 'rental-lease-management/rules/typing';
import { t } from '../../../locales';

export const UNIT_ICONS = {
  apartment: 'office-building-outline',
  villa: 'home-outline',
  shop: 'storefront-outline',
  office: 'door',
};

export const placeOf = ({ buildingName, city }) =>
  [buildingName, city].filter(Boolean).map(isolate).join(' · ');

export function occupancyOf({ activeLease, upcomingLease }) {
  if (activeLease) return { tone: 'green', label: t('units.rented') };
  if (upcomingLease) return { tone: 'blue', label: t('units.reserved') };
  return { tone: 'gray', label: t('units.vacant') };
}

/** Gives a unit's heading. Spellings of a building that sort as one share the first of them. */
export function buildingHeadings(units) {
  const headings = new Map();
  const keyOf = (unit) => foldForSearch(placeOf(unit));
  for (const unit of units)
    if (!headings.has(keyOf(unit))) headings.set(keyOf(unit), placeOf(unit));
  return (unit) => headings.get(keyOf(unit));
}

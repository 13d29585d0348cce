import { isolate } from 'rental-lease-management/rules/format';

export const UNIT_ICONS = {
  apartment: 'office-building-outline',
  villa: 'home-outline',
  shop: 'storefront-outline',
  office: 'door',
};

export const placeOf = ({ buildingName, city }) =>
  [buildingName, city].filter(Boolean).map(isolate).join(' · ');

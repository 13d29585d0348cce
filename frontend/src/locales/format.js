import {
  formatDate,
  formatHijri,
  formatMoment,
  formatMoney,
  formatPhone,
  formatUnit,
} from 'rental-lease-management/rules/format';
import { label } from 'rental-lease-management/rules/text/labels';
import { locale } from '.';
import { useStore } from '../utils/store';

const formatIn = (language) => ({
  money: (decimal) => formatMoney(decimal, language),
  date: (date) => formatDate(date, language),
  hijri: (date) => formatHijri(date, language),
  moment: (moment) => formatMoment(moment, language),
  phone: formatPhone,
  unit: formatUnit,
  label: (group, value) => label(group, value, language),
  /** Enum values as the `options` of a choice. */
  options: (group, values) =>
    values.map((value) => ({ value, label: label(group, value, language) })),
});

const formats = { ar: formatIn('ar'), en: formatIn('en') };

/** The shared formatters, in the app's language. */
export const useFormat = () => formats[useStore(locale)];

import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import {
  formatDate,
  formatHijri,
  formatMoment,
  formatMoney,
  formatPeriod,
  formatPhone,
  formatUnit,
} from 'rental-lease-management/rules/format';
import { label } from 'rental-lease-management/rules/text/labels';
import { locale } from '.';
import { useStore } from '../utils/store';

// Asking the system takes too long to do for each row of a list.
let uses24Hours;
// The user may be coming back from the system's settings.
AppState.addEventListener('change', () => (uses24Hours = undefined));
const clock = () => ({ hours24: (uses24Hours ??= Boolean(getCalendars()?.[0]?.uses24hourClock)) });

const formatIn = (language) => ({
  money: (decimal) => formatMoney(decimal, language),
  date: (date) => formatDate(date, language),
  hijri: (date) => formatHijri(date, language),
  /** Both calendars on one line. */
  dated: (date) =>
    [formatDate(date, language), formatHijri(date, language)].filter(Boolean).join(' · '),
  period: (from, to) => formatPeriod(from, to, language),
  hijriPeriod: (from, to) => formatPeriod(from, to, language, formatHijri),
  moment: (moment) => formatMoment(moment, language, clock()),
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

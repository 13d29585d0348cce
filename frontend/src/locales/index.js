import { I18n } from 'i18n-js';
import { createStore } from '../utils/store';
import { features } from './features';

const textsIn = (language) =>
  Object.fromEntries(Object.entries(features).map(([name, texts]) => [name, texts[language]]));

const i18n = new I18n({ ar: textsIn('ar'), en: textsIn('en') });

function arabicForm(count) {
  if (count <= 2) return ['zero', 'one', 'two'][count];
  const lastTwo = count % 100;
  if (lastTwo >= 3 && lastTwo <= 10) return 'few';
  return lastTwo >= 11 ? 'many' : 'other';
}

i18n.pluralization.register('ar', (_, count) => [arabicForm(count), 'other']);

/** The navigator remounts when this changes, so screens read it without subscribing. */
export const locale = createStore('ar');

export const currentLocale = locale.get;

export const currentDirection = () => (currentLocale() === 'ar' ? 'rtl' : 'ltr');

/** The text for `feature.key`, with `%{name}` filled from `values`; `count` picks the plural. */
export const t = (key, values) => i18n.t(key, { ...values, locale: currentLocale() });

import Negotiator from 'negotiator';
import { LOCALES } from '../../../rules/enums.js';

/** The language of Accept-Language, else the account's, else Arabic. */
export function localeOf(request) {
  const own = request.caller?.user?.locale ?? 'ar';
  return new Negotiator(request).language([own, ...LOCALES]) ?? own;
}

// An offer's payments, and what they are called on its screen and in its letter.
import { addMonths } from './dates.js';
import { offerSchedule } from './schedule.js';
import { inLanguage } from './text/labels.js';

/** `{seq, month, dueDate, amount}` in halalas. Only an offer with a start date has due dates. */
export const offerPayments = (offer) =>
  offerSchedule(offer).map(({ seq, month, amount }) => ({
    seq,
    month,
    dueDate: offer.startDate ? addMonths(offer.startDate, month - 1) : null,
    amount,
  }));

/** `pair` is the Arabic for two months, which depends on its place in the sentence. */
function months(count, pair) {
  if (count === 1) return ['شهر واحد', '1 month'];
  const lastTwo = count % 100;
  const noun = lastTwo > 10 ? 'شهرًا' : lastTwo > 2 ? 'أشهر' : 'شهر';
  return [count === 2 ? pair : `${count} ${noun}`, `${count} months`];
}

export const monthCount = (count, locale) => inLanguage(months(count, 'شهران'), locale);

/** When a payment falls due in an offer with no start date. */
export function paymentTiming({ month }, locale) {
  if (month === 1) return inLanguage(['عند التوقيع', 'On signing'], locale);
  const [arabic, english] = months(month - 1, 'شهرين');
  return inLanguage([`بعد ${arabic}`, `After ${english}`], locale);
}

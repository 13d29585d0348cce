// The lines that a lease's card and its own screen share.
import { t } from '../../locales';

export const isLive = ({ status }) => status === 'pending' || status === 'active';

/** Its dates, to the day on which it really ends. One terminated before it began had no days. */
export function termLine({ startDate, endDate, lastDay }, format) {
  const last = lastDay < startDate ? endDate : lastDay;
  return {
    icon: 'calendar-range',
    text: format.period(startDate, last),
    caption: format.hijriPeriod(startDate, last),
  };
}

export const daysLeftText = ({ daysLeft }) =>
  daysLeft === 0 ? t('leases.endsToday') : t('common.days', { count: daysLeft });

export function daysLeftLine(lease) {
  const days = daysLeftText(lease);
  const text = lease.daysLeft === 0 ? days : t('leases.left', { days });
  return lease.status === 'active' && { icon: 'timer-sand', text };
}

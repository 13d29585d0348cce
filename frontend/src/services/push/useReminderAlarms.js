import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { limits } from 'rental-lease-management/rules/limits';
import { locale } from '../../locales';
import { useStore } from '../../utils/store';
import { client } from '../api/client';
import { setAlarms } from './alarms';
import { usePermission } from './permission';
import { POLL_EVERY_MS } from './PushService';
import { planReminders } from './reminderPlan';

async function fetchUnpaid({ signal }) {
  const params = { as: 'tenant', status: 'unpaid', limit: limits.pageSize };
  const installments = [];
  let cursor;
  do {
    const { data } = await client.get('/installments', { params: { ...params, cursor }, signal });
    installments.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return installments;
}

/**
 * Keeps a tenant's coming reminders set as alarms, so that they reach a closed app. Like any query
 * it syncs on opening, on return to the foreground, after a write and after a new notice.
 */
export function useReminderAlarms(user) {
  const language = useStore(locale);
  const granted = usePermission() === 'granted';
  // Someone who opens the app as a landlord gets Home first, and this with the next poll.
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), POLL_EVERY_MS);
    return () => clearTimeout(timer);
  }, []);

  const { data, dataUpdatedAt } = useQuery({
    queryKey: ['reminders'],
    queryFn: fetchUnpaid,
    enabled: user.activeRole === 'tenant' || (started && user.roles.includes('tenant')),
  });

  useEffect(() => {
    if (data && granted) setAlarms(user.id, planReminders(data, user, language));
  }, [data, dataUpdatedAt, granted, user, language]);
}

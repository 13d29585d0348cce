import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { locale } from '../../locales';
import { useStore } from '../../utils/store';
import { setAlarms } from './alarms';
import { usePermission } from './permission';
import { POLL_EVERY_MS } from './PushService';
import { fetchUnpaid, planReminders } from './reminderPlan';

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

  const justLaunched = useRef(true);
  const { data, dataUpdatedAt } = useQuery({
    queryKey: ['reminders'],
    queryFn: fetchUnpaid,
    enabled: user.activeRole === 'tenant' || (started && user.roles.includes('tenant')),
  });

  useEffect(() => {
    if (!data || !granted) return;
    setAlarms(user.id, planReminders(data, user, language), { afresh: justLaunched.current });
    justLaunched.current = false;
  }, [data, dataUpdatedAt, granted, user, language]);
}

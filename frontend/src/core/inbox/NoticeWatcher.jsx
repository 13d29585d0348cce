import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { followChange } from '../../services/api/freshness';
import { PushService } from '../../services/push/PushService';
import { useReminderAlarms } from '../../services/push/useReminderAlarms';
import { openNotice } from './openNotice';

/** Ties the signed-in account's notifications to its data and screens. It draws nothing. */
export function NoticeWatcher({ user }) {
  const cache = useQueryClient();
  useReminderAlarms(user);

  useEffect(() => {
    const push = PushService(user.id);
    push.register();
    const stopOpening = push.onOpen((notice) => openNotice(notice, cache));
    const stopReceiving = push.onReceive((notices, { atOpening }) => {
      // At opening, the first screen is already fetching for itself.
      if (!atOpening) followChange(cache);
    });
    return () => {
      stopOpening();
      stopReceiving();
    };
  }, [user.id, cache]);

  return null;
}

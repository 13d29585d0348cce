import { useEffect } from 'react';
import { useSession } from '../session/useSession';
import { useRecord, useWrite } from './queries';
import { forgetSession, updateUser } from '../session/session';

/** The stored user, brought up to date: a linked lease may have added a role since sign-in. */
export function useFreshUser() {
  const { data } = useRecord('/me');
  useEffect(() => {
    if (data) updateUser(data);
  }, [data]);
  return useSession().user;
}

export const useDeleteAccount = (options) =>
  useWrite(() => ({ method: 'delete', url: '/me' }), { ...options, onDone: forgetSession });

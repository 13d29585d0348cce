import { useEffect } from 'react';
import { t } from '../../locales';
import { useSession } from '../session/useSession';
import { useRecord, useWrite } from './queries';
import { forgetSession, updateUser } from '../session/session';

/** The stored user, brought up to date: a linked lease may have added a role since sign-in. */
export function useFreshUser() {
  const { data, isFetchedAfterMount, isSuccess } = useRecord('/me');
  // A copy from the cache can be older than the stored user.
  const fresh = isFetchedAfterMount && isSuccess && data;
  useEffect(() => {
    if (fresh) updateUser(fresh);
  }, [fresh]);
  return useSession().user;
}

/** The options of a form that changes the account. `then` follows the save. */
export const profileWrite = (then) => ({
  method: 'patch',
  url: '/me',
  doneText: t('common.saved'),
  async onDone(user) {
    await updateUser(user);
    then();
  },
});

export const useDeleteAccount = (options) =>
  useWrite(() => ({ method: 'delete', url: '/me' }), { ...options, onDone: forgetSession });

import { useEffect } from 'react';
import { t } from '../../locales';
import { client } from './client';
import { enter, enterIfSetUp } from './sessions';
import { useSession } from '../session/useSession';
import { useRecord, useWrite } from './queries';
import { forgetSessionEverywhere, updateUser } from '../session/session';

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

/** The options of Profile setup's form. An earlier try may have made the profile already. */
export const profileSetup = {
  url: '/me',
  findFirst: async () => (await client.get('/me')).data,
  onDone: enter,
  onError(error) {
    const exists = error.response?.data?.code === 'profile_exists';
    if (exists) enterIfSetUp();
    return exists;
  },
};

export const useDeleteAccount = (options) =>
  useWrite(() => ({ method: 'delete', url: '/me' }), {
    ...options,
    onDone: () => forgetSessionEverywhere({ deleted: true }),
  });

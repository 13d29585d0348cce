import { useEffect, useState } from 'react';
import { lastingStorage } from '../device/storage';
import { useRecord, useWrite } from './queries';

/** The two requests by which a code is sent to a number and given back. */
export const SIGN_IN = { send: '/auth/otp/send', answer: '/auth/otp/verify' };
export const NUMBER_CHANGE = { send: '/me/phone/send', answer: '/me/phone' };

const PRIVACY_KEY = 'privacyUrl';

/** `{privacyUrl}`, and `{sampleAccounts, sampleCode}` on the demo server. */
export const useSignInOptions = () =>
  useRecord('/auth/options', null, { staleTime: Infinity }).data ?? {};

/** The operator's privacy page, if any. Until the server answers, the one that it last gave. */
export function usePrivacyUrl() {
  const { privacyUrl } = useSignInOptions();
  const [held, setHeld] = useState(null);
  useEffect(() => {
    if (privacyUrl === undefined) lastingStorage.getItem(PRIVACY_KEY).then(setHeld);
    else if (privacyUrl) lastingStorage.setItem(PRIVACY_KEY, privacyUrl);
    else lastingStorage.removeItem(PRIVACY_KEY);
  }, [privacyUrl]);
  return privacyUrl === undefined ? held : privacyUrl;
}

export const useResend = (flow, phone, options) =>
  useWrite(() => ({ method: 'post', url: flow.send, data: { phone } }), options);

/** `answer` is the right `{phone, code}` of a long-unused account. */
export const useNewHolder = (answer, options) =>
  useWrite(
    () => ({ method: 'post', url: SIGN_IN.answer, data: { ...answer, newHolder: true } }),
    options,
  );

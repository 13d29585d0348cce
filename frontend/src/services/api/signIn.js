import { useRecord, useWrite } from './queries';

/** The two requests by which a code is sent to a number and given back. */
export const SIGN_IN = { send: '/auth/otp/send', answer: '/auth/otp/verify' };
export const NUMBER_CHANGE = { send: '/me/phone/send', answer: '/me/phone' };

/** `{sampleAccounts, sampleCode}` on the demo server. */
export const useSignInOptions = () =>
  useRecord('/auth/options', null, { staleTime: Infinity }).data ?? {};

export const useResend = (flow, phone, options) =>
  useWrite(() => ({ method: 'post', url: flow.send, data: { phone } }), options);

/** `answer` is the right `{phone, code}` of a long-unused account. */
export const useNewHolder = (answer, options) =>
  useWrite(
    () => ({ method: 'post', url: SIGN_IN.answer, data: { ...answer, newHolder: true } }),
    options,
  );

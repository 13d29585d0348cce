import { tidyFigures } from './typing.js';

const SAUDI_MOBILE = /^(?:\+966|00966|966)?0?(5\d{8})$/;

/** A Saudi mobile number in E.164 form, or null when the text is not one. */
export function readPhone(text) {
  const national = SAUDI_MOBILE.exec(tidyFigures(text).replace(/[\s().\u2010-\u2015-]/g, ''))?.[1];
  return national ? `+966${national}` : null;
}

/** `+966501234567` as people say it: `0501234567`. */
export const localPhone = (phone) => `0${phone.slice(4)}`;

import { limits } from '../limits.js';
import { FIELD_ERRORS } from './field-errors.js';
import { REFUSALS } from './refusals.js';
import { fillTemplate } from './template.js';

export const ERRORS = { ...FIELD_ERRORS, ...REFUSALS };

export const errorText = (code, locale, values) =>
  fillTemplate(ERRORS[code], locale, { ...limits, ...values });

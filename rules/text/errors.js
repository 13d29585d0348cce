import { limits } from '../limits.js';
import { SUBJECTS } from './subjects/index.js';
import { fillTemplate } from './template.js';

export const ERRORS = Object.assign({}, ...SUBJECTS.map(({ errors }) => errors));

export const errorText = (code, locale, values) =>
  fillTemplate(ERRORS[code], locale, { ...limits, ...values });

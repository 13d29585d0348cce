// Field readers for forms and routes. Each takes a value as typed and gives its form on the wire,
// which it also accepts. An issue's message is a code from text/subjects.
import * as z from 'zod';
import { isRealDate } from '../dates.js';
import { limits } from '../limits.js';
import { readAmount, toDecimal } from '../money.js';
import { readPhone } from '../phone.js';
import { readCode, tidyFigures, tidyLine, tidyParagraphs } from '../typing.js';

export function refuse(context, code, { field, ...params } = {}) {
  context.addIssue({ code: 'custom', message: code, params, path: field ? [field] : [] });
  return z.NEVER;
}

const isBlank = (value) => typeof value === 'string' && tidyLine(value) === '';

const reader = (input, read) =>
  input.transform((value, context) =>
    isBlank(value) ? refuse(context, 'required') : read(String(value), context),
  );

const textOrNumber = z.union([z.string(), z.number()]);

/** May be left out. Null and blank both mean none. */
export const optional = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).optional();

// PostgreSQL refuses NUL, and half of a surrogate pair can't be stored as UTF-8.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000e-\u001f\ud800-\udfff]/u;

const boundedText = (tidy) => (min, max) =>
  reader(z.string(), (typed, context) => {
    if (UNSTORABLE.test(typed)) return refuse(context, 'text_characters');
    const text = tidy(typed);
    const { length } = [...text];
    if (length < min) return refuse(context, 'text_too_short', { min });
    return length > max ? refuse(context, 'text_too_long', { max }) : text;
  }).describe(`${min} to ${max} characters`);

export const line = boundedText(tidyLine);
export const paragraphs = boundedText(tidyParagraphs);

export const personName = line(2, limits.nameLength);
export const reason = paragraphs(1, limits.reasonLength);

export const phone = reader(
  textOrNumber,
  (typed, context) => readPhone(typed) ?? refuse(context, 'phone_invalid'),
).describe('A Saudi mobile number, such as +966501234567 or 0501234567');

export const code = reader(textOrNumber, (typed, context) => {
  const digits = readCode(typed);
  return digits.length === 6 ? digits : refuse(context, 'code_length');
}).describe('Six digits');

const amountFrom = (least) =>
  reader(textOrNumber, (typed, context) => {
    const { halalas, problem } = readAmount(typed);
    if (problem) return refuse(context, problem);
    return halalas < least ? refuse(context, 'amount_zero') : toDecimal(halalas);
  }).describe('Riyals, such as "15000.00"');

export const amount = amountFrom(1);
export const amountOrZero = amountFrom(0);

export const wholeNumber = (min, max) =>
  reader(textOrNumber, (typed, context) => {
    const digits = tidyFigures(typed);
    const inRange = /^\d+$/.test(digits) && Number(digits) >= min && Number(digits) <= max;
    return inRange ? Number(digits) : refuse(context, 'number_range', { min, max });
  }).describe(`A whole number from ${min} to ${max}`);

export const date = reader(z.string(), (typed, context) => {
  const text = tidyFigures(typed);
  if (!isRealDate(text)) return refuse(context, 'date_invalid');
  const year = Number(text.slice(0, 4));
  return year >= limits.firstYear && year <= limits.lastYear ? text : refuse(context, 'date_range');
}).describe('YYYY-MM-DD, Gregorian');

export const id = z.guid().toLowerCase();

export const filePath = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .describe('From POST /files');

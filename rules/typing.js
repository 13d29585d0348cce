// Text as people type and paste it.

// Direction marks and zero-width spaces ride along with anything copied from an Arabic chat.
const INVISIBLE = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

export const withoutInvisibles = (text) => text.replace(INVISIBLE, '');

/** Arabic-Indic and Persian digits as Latin ones. Each set starts on a multiple of 16. */
export const latinDigits = (text) =>
  text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));

export const tidyFigures = (text) => latinDigits(withoutInvisibles(text).normalize('NFKC')).trim();

export const tidyLine = (text) => withoutInvisibles(text).replace(/\s+/g, ' ').trim();

export const tidyParagraphs = (text) => withoutInvisibles(text).replace(/\r\n?/g, '\n').trim();

/** The digits of a typed or pasted code. */
export const readCode = (text) => tidyFigures(text).replace(/\D/g, '');

/** The form in which text is searched: spellings that Arabic readers take as one become one. */
export const foldForSearch = (text) =>
  tidyLine(tidyFigures(text))
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/ک/g, 'ك')
    .toLowerCase();

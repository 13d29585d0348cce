// A notice is stored as its event and values, and worded when it is read. Its values hold no
// person's name or number, so none has to be taken out when an account is deleted.
import { SUBJECTS } from './subjects/index.js';
import { fillTemplate } from './template.js';

export const NOTICES = Object.fromEntries(
  SUBJECTS.flatMap(({ notices = {}, additions = {} }) =>
    Object.entries(notices).map(([event, notice]) => [event, { additions, ...notice }]),
  ),
);

export function noticeText(event, values, locale) {
  const write = (pair) => fillTemplate(pair, locale, values);
  const { title, body, additions } = NOTICES[event];
  const added = Object.keys(additions).filter((name) => values[name]);
  return {
    title: write(title),
    body: [body, ...added.map((name) => additions[name])].map(write).join('\n'),
  };
}

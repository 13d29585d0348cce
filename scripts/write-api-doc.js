// Rewrites docs/api.md from its Routes heading on. The text above that heading is kept.
import { readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { routes } from '../backend/src/routes/index.js';
import { describeInput, describeReply, describeShapes } from './api-shapes.js';

export const API_DOC = fileURLToPath(new URL('../docs/api.md', import.meta.url));

const HEADING = '## Routes';
const ACCESS = { public: ' Needs no sign-in.', session: ' Needs no profile.' };

const LINE_LENGTH = 92;

const code = (text) => `\`${text}\``;
// No line starts with a number, which Markdown could take for a list.
const linesOf = (text) => text.match(new RegExp(`\\S.{0,${LINE_LENGTH}}(?= \\D|$)|\\S+`, 'g'));

/** Breaks between fields, each line in code marks of its own. */
function item(label, shape, indent) {
  const lines = [''];
  for (const field of shape.split(/(?<=,) /)) {
    const used = (lines.length === 1 ? label.length : 0) + lines.at(-1).length;
    if (lines.at(-1) && used + field.length > LINE_LENGTH) lines.push('');
    lines.push(`${lines.pop()} ${field}`.trim());
  }
  return `${indent}- ${label} ${lines.map(code).join(`\n${indent}  `)}`;
}

function sectionOf(route) {
  const { method, url, summary, access, query, body, reply, download, status = 200 } = route;
  const keyless = route.upload || route.keyless ? ' Takes no key.' : '';
  const title = `**${code(`${method} ${url}`)}** ${summary}.${ACCESS[access] ?? ''}${keyless}`;
  const lines = [
    `- ${linesOf(title).join('\n  ')}`,
    query && item('Query:', describeInput(query), '  '),
    body && item('Body:', describeInput(body), '  '),
    reply && item(`Reply ${status}:`, describeReply(reply), '  '),
    !reply && `  - Reply ${download ? '200: the file' : '204'}`,
  ];
  return lines.filter(Boolean).join('\n');
}

export async function freshApiDoc() {
  const [conventions] = readFileSync(API_DOC, 'utf8').split(HEADING);
  const groups = [...new Set(routes.map(({ tag }) => tag))].map((tag) => {
    const sections = routes.filter((route) => route.tag === tag).map(sectionOf);
    return `### ${tag[0].toUpperCase()}${tag.slice(1)}\n\n${sections.join('\n')}`;
  });
  const shapes = describeShapes().map(([name, shape]) => item(`**${name}**`, shape, ''));
  const options = { ...(await resolveConfig(API_DOC)), filepath: API_DOC };
  return format(
    [conventions, HEADING, ...groups, '## Shapes', shapes.join('\n')].join('\n\n'),
    options,
  );
}

if (realpathSync(process.argv[1]) === fileURLToPath(import.meta.url)) {
  writeFileSync(API_DOC, await freshApiDoc());
}

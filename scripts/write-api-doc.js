// Rewrites docs/api.md from its Routes heading on. The text above that heading is kept.
import { readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import * as z from 'zod';
import { routes } from '../backend/src/routes/index.js';

export const API_DOC = fileURLToPath(new URL('../docs/api.md', import.meta.url));

const HEADING = '## Routes';
const ACCESS = { public: ' Needs no sign-in.', session: ' Needs no profile.' };

const code = (text) => `\`${text}\``;

function fieldsOf({ properties, required = [] }) {
  const fields = Object.entries(properties).map(([name, field]) => {
    const shape = shapeOf(field);
    return `${name}${required.includes(name) ? '' : '?'}${shape && `: ${shape}`}`;
  });
  return `{${fields.join(', ')}}`;
}

/** Empty for a plain value, whose name says enough. */
function shapeOf(schema) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return choices.map(shapeOf).filter(Boolean).join(' or ');
  if (schema.properties) return fieldsOf(schema);
  if (schema.items) return `[${shapeOf(schema.items) || '…'}]`;
  return (schema.enum ?? [schema.const]).join('|');
}

const describe = (schema, io) => shapeOf(z.toJSONSchema(schema, { io, unrepresentable: 'any' }));

function sectionOf(route) {
  const { method, url, summary, access, query, body, reply, download, status = 200 } = route;
  const first = routes.find((other) => other.reply === reply);
  const lines = [
    query && `Query: ${code(describe(query, 'input'))}`,
    body && `Body: ${code(describe(body, 'input'))}`,
    download && 'Reply 200: the file',
    !download && !reply && 'Reply 204',
    reply && first === route && `Reply ${status}: ${code(describe(reply, 'output'))}`,
    reply && first !== route && `Reply ${status}: as for ${code(`${first.method} ${first.url}`)}`,
  ];
  return [
    `- **${code(`${method} ${url}`)}** ${summary}.${ACCESS[access] ?? ''}`,
    ...lines.filter(Boolean).map((line) => `  - ${line}`),
  ].join('\n');
}

export async function freshApiDoc() {
  const [conventions] = readFileSync(API_DOC, 'utf8').split(HEADING);
  const groups = [...new Set(routes.map(({ tag }) => tag))].map((tag) => {
    const sections = routes.filter((route) => route.tag === tag).map(sectionOf);
    return `### ${tag[0].toUpperCase()}${tag.slice(1)}\n\n${sections.join('\n')}`;
  });
  const options = { ...(await resolveConfig(API_DOC)), filepath: API_DOC };
  return format([conventions, HEADING, ...groups].join('\n\n'), options);
}

if (realpathSync(process.argv[1]) === fileURLToPath(import.meta.url)) {
  writeFileSync(API_DOC, await freshApiDoc());
}

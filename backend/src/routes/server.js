import { sql } from 'kysely';
import * as z from 'zod';

export default [
  {
    method: 'GET',
    url: '/health',
    access: 'public',
    summary: 'Whether the server can reach its database',
    reply: z.object({ status: z.literal('ok') }),
    async handle({ db }) {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  },
  {
    method: 'GET',
    url: '/openapi.json',
    access: 'public',
    summary: 'This API as OpenAPI 3.1',
    reply: z.looseObject({}),
    handle: (context, { server }) => server.swagger(),
  },
];

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { API_DOC, freshApiDoc } from '../../scripts/write-api-doc.js';

test('docs/api.md matches the route schemas', async () => {
  assert.equal(
    readFileSync(API_DOC, 'utf8'),
    await freshApiDoc(),
    'docs/api.md is stale. Run: node scripts/write-api-doc.js',
  );
});

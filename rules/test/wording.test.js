import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SUBJECTS } from '../text/subjects/index.js';
import { errors as maintenanceErrors } from '../text/subjects/requests.js';

const errors = SUBJECTS.flatMap((subject) => Object.entries(subject.errors ?? {}));
const codesSaying = (words) => errors.filter(([, text]) => words.test(text)).map(([code]) => code);

test("no error speaks a programmer's language", () => {
  assert.deepEqual(codesSaying(/YYYY|database|قاعدة البيانات/), []);
});

test('"the request" is always a maintenance request', () => {
  const codes = codesSaying(/الطلب|The request/);
  assert.ok(codes.length > 0);
  assert.deepEqual(
    codes.filter((code) => !maintenanceErrors[code]),
    [],
  );
});

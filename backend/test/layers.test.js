import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { ESLint } from 'eslint';

const eslint = new ESLint({ cwd: fileURLToPath(new URL('../..', import.meta.url)) });

async function isRefused(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.some(({ ruleId }) => ruleId.startsWith('no-restricted-'));
}

test('ESLint refuses an import that runs against the layers, and no other', async () => {
  for (const [folder, target, refused] of [
    ['rules/schemas', '../../backend/src/refusal.js', true],
    ['backend/src/database', '../services/common/locks.js', true],
    ['backend/src/services/payments', '../leases/leases.js', true],
    ['backend/src/services/payments', '../../routes/common.js', true],
    ['backend/src/services/payments', '../../app.js', true],
    ['backend/src/services/leases', '../payments/ledger.js', false],
    ['frontend/src/tenant/screens', '../../landlord/LandlordRoutes', true],
    ['frontend/src/components/form', '../../core/sharedScreens', true],
    ['frontend/src/components', '../../src/core/sharedScreens', true],
    ['frontend/src/services/session', '../api/client', true],
    ['frontend/src/core', '../Root', true],
    ['frontend/src/core', '../components', false],
  ]) {
    assert.equal(await isRefused(`${folder}/new.js`, `import '${target}';`), refused, target);
  }
});

test('ESLint lets only services name an address or call the server', async () => {
  for (const code of [
    "export const url = '/leases';",
    'export const url = (id) => `/leases/${id}`;',
    "import { client } from '../../services/api/client';",
  ]) {
    assert.equal(await isRefused('frontend/src/core/screens/New.jsx', code), true, code);
    assert.equal(await isRefused('frontend/src/services/api/new.js', code), false, code);
  }
});

test("ESLint lets an app test replace a native module, but none of the app's own", async () => {
  const mocking = (name) => isRefused('frontend/test/new.test.jsx', `jest.mock('${name}');`);
  assert.equal(await mocking('../src/core/screens/InboxScreen'), true);
  assert.equal(await mocking('expo-camera'), false);
});

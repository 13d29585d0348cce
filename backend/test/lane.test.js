import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLane } from '../src/files/lane.js';

function openLane(t, options) {
  const lane = createLane(new URL('./support/unruly-tasks.js', import.meta.url), options);
  t.after(() => lane.close());
  return lane;
}

test('tasks take turns in one other process', async (t) => {
  const lane = openLane(t);
  const ids = await Promise.all([1, 2, 3].map(() => lane.run('processId')));
  assert.equal(new Set(ids).size, 1);
  assert.notEqual(ids[0], process.pid);
});

for (const task of ['crash', 'hang']) {
  test(`a ${task} fails its own task, and the one behind it still runs`, async (t) => {
    const lane = openLane(t, { taskMs: 5_000 });
    const results = await Promise.allSettled([lane.run(task), lane.run('processId')]);
    assert.deepEqual(
      results.map(({ status }) => status),
      ['rejected', 'fulfilled'],
    );
  });
}

test('a closed lane starts no process', async (t) => {
  const lane = openLane(t);
  await lane.close();
  await assert.rejects(lane.run('processId'), /closed/);
});

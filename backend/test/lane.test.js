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
  const outcomes = await Promise.all([1, 2, 3].map((owner) => lane.run(owner, 'processId')));
  const ids = new Set(outcomes.map(({ result }) => result));
  assert.equal(ids.size, 1);
  assert.ok(outcomes[0].result > 0 && !ids.has(process.pid));
});

test("an owner's many tasks delay another's by one, and are read only in their turn", async (t) => {
  const lane = openLane(t);
  const order = [];
  const run = (owner) => lane.run(owner, 'processId', () => order.push(owner));
  await Promise.all([...'aaaab'].map(run));
  assert.equal(order.join(''), 'abaaa');
});

const failures = { crash: 'lost', hang: 'lost', hoard: 'memory', refuse: 'threw' };
for (const [task, failure] of Object.entries(failures)) {
  test(`"${task}" fails as ${failure}, and the task behind it still runs`, async (t) => {
    const lane = openLane(t, task === 'hang' ? { taskMs: 5_000 } : {});
    const outcomes = await Promise.all([lane.run('a', task), lane.run('b', 'processId')]);
    assert.deepEqual(
      outcomes.map((outcome) => outcome.failure),
      [failure, undefined],
    );
  });
}

test('a closed lane starts no process', async (t) => {
  const lane = openLane(t);
  await lane.close();
  await assert.rejects(lane.run('a', 'processId'), /closed/);
});

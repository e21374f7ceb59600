import fc from 'fast-check';
import { recordSetArbitrary } from '@test/sync/record-sets';
import { getWalkId } from '../billing/walk';
import { mergeRecords } from './merge-records';
import { planMerge } from './plan-merge';
import type { WalkRecord } from './record-set';
import { createTimerScope } from './timer-scope';

const timers = createTimerScope();

function indexById(walks: WalkRecord[]): Map<string, WalkRecord> {
  return new Map(walks.map((walk) => [getWalkId(walk), { ...walk, id: getWalkId(walk) }]));
}

test('applying the plan gives the walks of one whole merge', async () => {
  await fc.assert(
    fc.asyncProperty(recordSetArbitrary, fc.array(recordSetArbitrary), async (local, snapshots) => {
      const plan = await planMerge(local, snapshots, timers);
      const walksById = indexById([...local.walks, ...plan.walks]);
      for (const walk of plan.deletedWalks) walksById.delete(getWalkId(walk));

      expect(walksById).toEqual(indexById(snapshots.reduce(mergeRecords, local).walks));
    }),
  );
});

test('a snapshot that was already merged plans no write', async () => {
  await fc.assert(
    fc.asyncProperty(recordSetArbitrary, recordSetArbitrary, async (local, snapshot) => {
      const merged = structuredClone(mergeRecords(local, snapshot));

      expect(await planMerge(merged, [snapshot], timers)).toMatchObject({
        dogs: [],
        walks: [],
        settings: [],
        rewinds: [],
        deletedWalks: [],
      });
    }),
    { numRuns: 500 },
  );
});

import fc from 'fast-check';
import { buildTestDog } from '@test/builders';
import {
  buildRecordSet,
  buildWalkRecord,
  recordSetArbitrary,
  sortRecords,
} from '@test/sync/record-sets';
import type { Walk } from '../billing/walk';
import { mergeRecords } from './merge-records';
import type { WalkRecord } from './record-set';

const PROPERTY_OPTIONS = { numRuns: 2_000 };

function mergeWalks(first: Partial<Walk>, second: Partial<Walk>): WalkRecord[] {
  return mergeRecords(
    buildRecordSet({ walks: [buildWalkRecord(first)] }),
    buildRecordSet({ walks: [buildWalkRecord(second)] }),
  ).walks;
}

test('the merge is commutative', () => {
  fc.assert(
    fc.property(recordSetArbitrary, recordSetArbitrary, (a, b) => {
      expect(sortRecords(mergeRecords(a, b))).toEqual(sortRecords(mergeRecords(b, a)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('the merge is associative', () => {
  fc.assert(
    fc.property(recordSetArbitrary, recordSetArbitrary, recordSetArbitrary, (a, b, c) => {
      expect(sortRecords(mergeRecords(mergeRecords(a, b), c))).toEqual(
        sortRecords(mergeRecords(a, mergeRecords(b, c))),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the merge is idempotent', () => {
  fc.assert(
    fc.property(recordSetArbitrary, (a) => {
      expect(mergeRecords(a, a)).toEqual(a);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an edited walk beats a walk that was generated later', () => {
  const walks = mergeWalks({ createdAt: 9 }, { updatedAt: 2, status: 'skipped' });
  expect(walks).toMatchObject([{ status: 'skipped' }]);
});

test('of two edited walks, the later one wins', () => {
  const walks = mergeWalks({ updatedAt: 2, price: 900 }, { updatedAt: 3, price: 100 });
  expect(walks).toMatchObject([{ price: 100 }]);
});

test('of two unedited walks, the earlier one wins', () => {
  const walks = mergeWalks({ createdAt: 3, price: 900 }, { createdAt: 2, price: 100 });
  expect(walks).toMatchObject([{ price: 100 }]);
});

test("a dog's tombstone beats a later edit and drops its walks", () => {
  const merged = mergeRecords(
    buildRecordSet({ dogs: [buildTestDog({ updatedAt: 9 })], walks: [buildWalkRecord()] }),
    buildRecordSet({ dogs: [buildTestDog({ updatedAt: 2, deletedAt: 2 })] }),
  );
  expect(merged).toMatchObject({ dogs: [{ deletedAt: 2 }], walks: [] });
});

test('the later lastGeneratedDate is kept when the other version of the dog wins', () => {
  const { dogs } = mergeRecords(
    buildRecordSet({ dogs: [buildTestDog({ lastGeneratedDate: '2027-02-01' })] }),
    buildRecordSet({ dogs: [buildTestDog({ name: 'Rex', updatedAt: 2 })] }),
  );
  expect(dogs).toMatchObject([{ name: 'Rex', lastGeneratedDate: '2027-02-01' }]);
});

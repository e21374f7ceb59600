import { buildTestDog, buildTestWalk } from '@test/builders';
import type { Walk } from '../billing/walk';
import {
  addDraftWalk,
  editDraftWalk,
  resolveDraft,
  type DayDraft,
  type ResolvedDraft,
} from './day-draft';

const dog = buildTestDog();
const walk = buildTestWalk();

function resolveDraftOverWalks(draft: DayDraft, walks: Walk[], dogs = [dog]): ResolvedDraft {
  return resolveDraft(draft, { dogs, walks, currency: 'GBP' });
}

test('fields that equal the stored walk are no change', () => {
  const draft = editDraftWalk([], walk, { status: 'pending', priceText: '£15', noteText: '  ' });

  expect(resolveDraftOverWalks(draft, [walk]).changes).toEqual([]);
});

test.each([
  [500, false],
  [501, true],
])('a note of %i emoji has hasErrors %s', (length, hasErrors) => {
  const draft = editDraftWalk([], walk, { noteText: '🐕'.repeat(length) });

  expect(resolveDraftOverWalks(draft, [walk]).hasErrors).toBe(hasErrors);
});

test('a change holds only the edited field when a merge changed another', () => {
  const draft = editDraftWalk([], walk, { noteText: 'Muddy' });

  const { changes } = resolveDraftOverWalks(draft, [{ ...walk, price: 900 }]);

  expect(changes.map(({ patch }) => patch)).toEqual([{ note: 'Muddy' }]);
});

test('an edited walk stays in the rows when a merge deleted it', () => {
  const draft = editDraftWalk([], walk, { noteText: 'Muddy' });

  expect(resolveDraftOverWalks(draft, []).rows).toMatchObject([{ patch: { note: 'Muddy' } }]);
});

test('an added walk confirms the walk that a merge put in its slot', () => {
  const draft = addDraftWalk([], dog, 1);

  expect(resolveDraftOverWalks(draft, [walk]).changes).toEqual([
    { type: 'update', dogId: dog.id, slot: 1, patch: { status: 'confirmed' } },
  ]);
});

test('an edit is reported as orphaned when a merge deleted its dog', () => {
  const draft = editDraftWalk([], walk, { noteText: 'Muddy' });

  expect(resolveDraftOverWalks(draft, [], [])).toMatchObject({
    hasOrphanedEdits: true,
    changes: [],
  });
});

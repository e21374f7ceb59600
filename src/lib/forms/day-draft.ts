import type { Dog } from '../billing/dog';
import { parseAmount, type Amount, type AmountErrorCode } from '../billing/money';
import { sumPricesByStatus } from '../billing/period-totals';
import { countCodePoints, MAX_NOTE_LENGTH } from '../billing/text-limits';
import { getRate, SLOTS, type Slot, type Walk, type WalkStatus } from '../billing/walk';
import type { WalkPatch } from '../billing/walk-edit';
import type { WalkChange } from '../commands/save-day';

/** What the owner changed in one walk, as typed. */
export interface WalkFields {
  status?: WalkStatus;
  priceText?: string;
  noteText?: string;
}

export type BaseWalk = Pick<
  Walk,
  'dogId' | 'slot' | 'origin' | 'price' | 'priceOverridden' | 'status' | 'note'
>;

interface DraftEntry {
  type: WalkChange['type'];
  /** The walk when the owner first changed it. It stands in if a merge deletes the stored walk. */
  walk: BaseWalk;
  fields: WalkFields;
}

/** The owner's unsaved changes. They overlay the stored walks, which a merge can change meanwhile. */
export type DayDraft = DraftEntry[];

export interface DraftRow {
  dog: Dog;
  /** The walk without the owner's changes. */
  walk: BaseWalk;
  isAdded: boolean;
  fields: WalkFields;
  /** The valid fields that differ from `walk`. */
  patch: WalkPatch;
  priceError: AmountErrorCode | null;
  isNoteTooLong: boolean;
}

function isSameSlot(first: BaseWalk, second: BaseWalk): boolean {
  return first.dogId === second.dogId && first.slot === second.slot;
}

function isEditOf(entry: DraftEntry, walk: BaseWalk): boolean {
  return entry.type !== 'delete' && isSameSlot(entry.walk, walk);
}

export function editDraftWalk(draft: DayDraft, walk: BaseWalk, fields: WalkFields): DayDraft {
  const entry = draft.find((candidate) => isEditOf(candidate, walk));
  const otherEntries = draft.filter((candidate) => candidate !== entry);
  return [
    ...otherEntries,
    { type: 'update', walk, ...entry, fields: { ...entry?.fields, ...fields } },
  ];
}

export function addDraftWalk(draft: DayDraft, dog: Dog, slot: Slot): DayDraft {
  const walk: BaseWalk = {
    dogId: dog.id,
    slot,
    origin: 'manual',
    price: getRate(dog, slot),
    priceOverridden: false,
    status: 'confirmed',
    note: null,
  };
  return [...draft, { type: 'add', walk, fields: { status: 'confirmed' } }];
}

export function deleteDraftWalk(draft: DayDraft, { walk, isAdded }: DraftRow): DayDraft {
  const otherEntries = draft.filter((entry) => !isEditOf(entry, walk));
  return isAdded ? otherEntries : [...otherEntries, { type: 'delete', walk, fields: {} }];
}

function validateFields(
  walk: BaseWalk,
  { status = walk.status, priceText, noteText }: WalkFields,
  currency: string,
): Pick<DraftRow, 'patch' | 'priceError' | 'isNoteTooLong'> {
  const priceResult = priceText === undefined ? null : parseAmount(priceText, currency);
  const note = noteText === undefined ? walk.note : noteText.trim() || null;
  return {
    patch: {
      ...(status !== walk.status && { status }),
      ...(priceResult?.ok && priceResult.amount !== walk.price && { price: priceResult.amount }),
      ...(note !== walk.note && { note }),
    },
    priceError: priceResult?.ok === false ? priceResult.errorCode : null,
    isNoteTooLong: countCodePoints(note ?? '') > MAX_NOTE_LENGTH,
  };
}

interface StoredDay {
  dogs: Dog[];
  walks: BaseWalk[];
  currency: string;
}

export interface ResolvedDraft {
  /** Ordered by dog and slot. */
  rows: DraftRow[];
  changes: WalkChange[];
  confirmedAmount: Amount;
  hasErrors: boolean;
  /** True when a merge has deleted a dog whose walk the owner had changed. */
  hasOrphanedEdits: boolean;
}

/** Lays `draft` over the stored walks, giving the rows to show and the changes to save. */
export function resolveDraft(draft: DayDraft, { dogs, walks, currency }: StoredDay): ResolvedDraft {
  const deletedWalks = draft.filter(({ type }) => type === 'delete').map(({ walk }) => walk);
  const storedWalks = walks.filter(
    (walk) => !deletedWalks.some((other) => isSameSlot(walk, other)),
  );
  const unstoredEntries = draft.filter(
    (entry) => entry.type !== 'delete' && !storedWalks.some((walk) => isEditOf(entry, walk)),
  );
  const baseWalks = [...storedWalks, ...unstoredEntries.map(({ walk }) => walk)];

  const rows = dogs.flatMap((dog) =>
    baseWalks
      .filter((walk) => walk.dogId === dog.id)
      .sort((first, second) => first.slot - second.slot)
      .map((walk): DraftRow => {
        const entry = draft.find((candidate) => isEditOf(candidate, walk));
        const fields = entry?.fields ?? {};
        const isAdded = entry?.type === 'add' && unstoredEntries.includes(entry);
        return { dog, walk, isAdded, fields, ...validateFields(walk, fields, currency) };
      }),
  );

  const deletions = deletedWalks.map(({ dogId, slot }): WalkChange => ({
    type: 'delete',
    dogId,
    slot,
  }));
  const edits = rows
    .filter(({ isAdded, patch }) => isAdded || Object.keys(patch).length > 0)
    .map(({ isAdded, walk: { dogId, slot }, patch }): WalkChange => ({
      type: isAdded ? 'add' : 'update',
      dogId,
      slot,
      patch,
    }));

  return {
    rows,
    changes: [...deletions, ...edits],
    confirmedAmount: sumPricesByStatus(
      rows.map(({ walk, patch }) => ({ ...walk, ...patch })),
      'confirmed',
    ).amount,
    hasErrors: rows.some((row) => row.priceError !== null || row.isNoteTooLong),
    hasOrphanedEdits: rows.length < baseWalks.length,
  };
}

/** Returns the lowest slot that `dog` has free, or undefined when it has both walks. */
export function findFreeSlot(rows: DraftRow[], dog: Dog): Slot | undefined {
  return SLOTS.find((slot) => !rows.some((row) => row.dog.id === dog.id && row.walk.slot === slot));
}

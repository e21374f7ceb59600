import { useState } from 'react';
import type { Dog } from '@/lib/billing/dog';
import type { LocalDate } from '@/lib/billing/local-date';
import type { Slot } from '@/lib/billing/walk';
import { saveDay } from '@/lib/commands/save-day';
import {
  addDraftWalk,
  deleteDraftWalk,
  editDraftWalk,
  resolveDraft,
  type DayDraft,
  type DraftRow,
  type ResolvedDraft,
  type WalkFields,
} from '@/lib/forms/day-draft';
import { getDayOverview, type DayOverview } from '@/lib/queries/day-overview';
import { useDatabaseQuery, type Loadable } from './use-database-query';
import { useEditor, type Editor } from './use-editor';
import { useSession, useSettings } from './use-session';

export interface DayContent extends ResolvedDraft, DayOverview {
  editWalk(row: DraftRow, fields: WalkFields): void;
  addWalk(dog: Dog, slot: Slot): void;
  deleteWalk(row: DraftRow): void;
  save(): void;
}

export function useDayEditorViewModel(date: LocalDate): Loadable<DayContent> & { editor: Editor } {
  const { runCommand } = useSession();
  const { currency } = useSettings();
  const query = useDatabaseQuery(getDayOverview, date);
  const [draft, setDraft] = useState<DayDraft>([]);
  const { dogs = [], walks = [] } = query.status === 'ready' ? query.data : {};
  const resolved = resolveDraft(draft, { dogs, walks, currency });
  const { changes, hasErrors, hasOrphanedEdits } = resolved;
  const editor = useEditor(changes.length > 0 || hasErrors || hasOrphanedEdits);
  if (query.status !== 'ready') return { ...query, editor };

  return {
    status: 'ready',
    editor,
    ...query.data,
    ...resolved,
    editWalk: (row, fields) => setDraft((current) => editDraftWalk(current, row.walk, fields)),
    addWalk: (dog, slot) => setDraft(addDraftWalk(draft, dog, slot)),
    deleteWalk: (row) => setDraft(deleteDraftWalk(draft, row)),
    save: () =>
      editor.saveAndClose(async () => changes.length > 0 && runCommand(saveDay, { date, changes })),
  };
}

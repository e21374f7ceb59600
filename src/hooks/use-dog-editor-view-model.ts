import { useTranslation } from 'react-i18next';
import { EMPTY_SCHEDULE, type Dog, type NewDog } from '@/lib/billing/dog';
import type { Subtotal } from '@/lib/billing/period-totals';
import { addDog } from '@/lib/commands/add-dog';
import { deleteDog } from '@/lib/commands/delete-dog';
import { updateDog } from '@/lib/commands/update-dog';
import { getProfileChanges } from '@/lib/forms/dog-form';
import { getDogWalkSubtotal } from '@/lib/queries/dog-list';
import { showToast } from './show-toast';
import { useDogFields, type DogFieldsState } from './use-dog-fields';
import { useEditor, type Editor } from './use-editor';
import { useFormatters } from './use-formatters';
import { useSession } from './use-session';

/** The Dog editor edits `dog`, or adds a dog that starts with `initialColor`. */
export type DogEditorParams = { dog: Dog } | { initialColor: string };

interface DogEditorViewModel {
  dog: Dog | undefined;
  fields: DogFieldsState;
  editor: Editor;
  save(): void;
  requestDelete(existingDog: Dog): void;
}

export function useDogEditorViewModel(params: DogEditorParams): DogEditorViewModel {
  const { t } = useTranslation();
  const { runCommand, runQuery } = useSession();
  const { formatAmount } = useFormatters();
  const dog = 'dog' in params ? params.dog : undefined;
  const fields = useDogFields(dog, 'dog' in params ? params.dog.color : params.initialColor);
  const editor = useEditor(fields.isDirty);

  async function storeDog(validDog: NewDog): Promise<unknown> {
    if (!dog) return runCommand(addDog, validDog);
    const changes = getProfileChanges(dog, validDog);
    return Object.keys(changes).length > 0 && runCommand(updateDog, { dogId: dog.id, changes });
  }

  async function stopWalks(existingDog: Dog): Promise<void> {
    const edits = getProfileChanges(existingDog, fields.validDog ?? existingDog);
    const changes = { ...edits, schedule: EMPTY_SCHEDULE };
    await runCommand(updateDog, { dogId: existingDog.id, changes });
    showToast(t('dogEditor.delete.stopped', { name: existingDog.name }));
  }

  function openDeleteDialog(existingDog: Dog, { count, amount }: Subtotal): void {
    editor.openDialog({
      title: t('dogEditor.delete.title', { name: existingDog.name }),
      message: t('dogEditor.delete.message', { count, amount: formatAmount(amount) }),
      actions: [
        {
          label: t('dogEditor.delete.stop'),
          tone: 'tinted',
          onPress: () => editor.saveAndClose(() => stopWalks(existingDog)),
        },
        {
          label: t('dogEditor.delete.confirm'),
          tone: 'destructive',
          onPress: () => editor.saveAndClose(() => runCommand(deleteDog, existingDog.id)),
        },
        { label: t('common.cancel'), tone: 'neutral', onPress: editor.closeDialog },
      ],
    });
  }

  return {
    dog,
    fields,
    editor,
    save() {
      const { validDog } = fields;
      if (validDog) editor.saveAndClose(() => storeDog(validDog));
    },
    requestDelete(existingDog) {
      editor.runTask(async () =>
        openDeleteDialog(existingDog, await runQuery(getDogWalkSubtotal, existingDog.id)),
      );
    },
  };
}

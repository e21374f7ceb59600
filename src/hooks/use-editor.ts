import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MAX_BACKFILL_DAYS } from '@/lib/billing/dog';
import { CommandError } from '@/lib/commands/command';
import { useExclusiveTask } from './use-exclusive-task';

export interface DialogContent {
  title: string;
  message: string;
  actions: { label: string; tone?: 'tinted' | 'neutral' | 'destructive'; onPress(): void }[];
}

export interface Editor {
  dialog: DialogContent | null;
  errorMessage: string | null;
  openDialog(dialog: DialogContent): void;
  closeDialog(): void;
  /** Closes the editor, asking first when it has unsaved changes. */
  requestClose(): void;
  /** Runs `task` and keeps the editor open. A failure sets `errorMessage`. */
  runTask(task: () => Promise<unknown>): void;
  /** Runs `write`, then closes the editor. If it fails, the editor stays open with `errorMessage`. */
  saveAndClose(write: () => Promise<unknown>): void;
}

/** The closing and saving behavior that every modal editor shares. */
export function useEditor(hasUnsavedChanges: boolean): Editor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<DialogContent | null>(null);
  const isClosing = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { runTask } = useExclusiveTask((error) =>
    setErrorMessage(
      error instanceof CommandError
        ? t(`errors.command.${error.code}`, { limit: MAX_BACKFILL_DAYS })
        : t('errors.saveDraft'),
    ),
  );

  function openDialog(nextDialog: DialogContent): void {
    Keyboard.dismiss();
    setDialog(nextDialog);
  }

  function closeDialog(): void {
    setDialog(null);
  }

  function closeEditor(): void {
    if (isClosing.current) return;
    isClosing.current = true;
    navigation.goBack();
  }

  // Every way out passes through here: the close button, a swipe and Android's Back.
  usePreventRemove(hasUnsavedChanges || dialog !== null, ({ data }) => {
    if (isClosing.current) return navigation.dispatch(data.action);
    if (dialog) return closeDialog();
    openDialog({
      title: t('discard.title'),
      message: t('discard.message'),
      actions: [
        { label: t('discard.discard'), tone: 'destructive', onPress: closeEditor },
        { label: t('discard.keepEditing'), tone: 'neutral', onPress: closeDialog },
      ],
    });
  });

  return {
    dialog,
    errorMessage,
    openDialog,
    closeDialog,
    requestClose: navigation.goBack,
    runTask,
    saveAndClose(write) {
      if (isClosing.current) return;
      closeDialog();
      setErrorMessage(null);
      runTask(() => write().then(closeEditor));
    },
  };
}

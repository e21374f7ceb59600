import type { SettingEntry } from '@/lib/billing/settings';
import { updateSetting } from '@/lib/commands/update-setting';
import { useEditor, type Editor } from './use-editor';
import { useSession } from './use-session';

interface SettingEditor {
  editor: Editor;
  save(entry: SettingEntry): void;
}

export function useSettingEditor(hasUnsavedChanges: boolean): SettingEditor {
  const { runCommand } = useSession();
  const editor = useEditor(hasUnsavedChanges);
  return { editor, save: (entry) => editor.saveAndClose(() => runCommand(updateSetting, entry)) };
}

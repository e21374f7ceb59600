import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/hooks/use-session';
import { useSettingEditor } from '@/hooks/use-setting-editor';
import type { SettingEntry } from '@/lib/billing/settings';
import { Explanation } from '../ui/Explanation';
import { InsetCard } from '../ui/InsetCard';
import { SaveButton } from '../ui/SaveButton';
import { Sheet } from '../ui/Sheet';
import { WheelPicker } from './WheelPicker';

interface SettingPickerSheetProps extends Pick<
  ComponentProps<typeof WheelPicker>,
  'options' | 'onSelect'
> {
  /** The selected value, which is a draft until Save. */
  entry: Extract<SettingEntry, { key: 'currency' | 'periodStartDay' }>;
  /** A row that shows the effect of the selected value. */
  children: ReactNode;
}

export function SettingPickerSheet({
  entry,
  children,
  ...pickerProps
}: SettingPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { editor, save } = useSettingEditor(entry.value !== useSettings()[entry.key]);
  const title = t(`settings.${entry.key}.title`);
  return (
    <Sheet
      title={title}
      action={<SaveButton onPress={() => save(entry)} />}
      dialog={editor.dialog}
      errorMessage={editor.errorMessage}
      onClose={editor.requestClose}
    >
      <WheelPicker label={title} selectedValue={String(entry.value)} {...pickerProps} />
      <InsetCard>{children}</InsetCard>
      <Explanation message={t(`settings.${entry.key}.explanation`)} />
    </Sheet>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/ui/Explanation';
import { InsetCard } from '@/components/ui/InsetCard';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSettings } from '@/hooks/use-session';
import { useSettingEditor } from '@/hooks/use-setting-editor';
import { THEME_PREFERENCES, WEEK_STARTS, WEEKEND_MODES } from '@/lib/billing/settings';

const OPTIONS = {
  weekendMode: WEEKEND_MODES.map((value) => ({ key: 'weekendMode', value }) as const),
  weekStart: WEEK_STARTS.map((value) => ({ key: 'weekStart', value }) as const),
  theme: THEME_PREFERENCES.map((value) => ({ key: 'theme', value }) as const),
};

type SettingChoiceModalProps = StaticScreenProps<{ settingKey: keyof typeof OPTIONS }>;

/** A setting with three options. Choosing one saves it and closes the sheet. */
export function SettingChoiceModal({ route }: SettingChoiceModalProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { editor, save } = useSettingEditor(false);
  const { settingKey } = route.params;
  const title = t(`settings.${settingKey}.title`);

  return (
    <Sheet title={title} errorMessage={editor.errorMessage} onClose={editor.requestClose}>
      <InsetCard role="radiogroup" aria-label={title}>
        {OPTIONS[settingKey].map((entry) => (
          <RadioRow
            key={entry.value}
            title={t(`settings.option.${entry.value}`)}
            detail={
              entry.key === 'weekendMode' ? t(`settings.weekendMode.${entry.value}`) : undefined
            }
            isSelected={entry.value === settings[settingKey]}
            onSelect={() => save(entry)}
          />
        ))}
      </InsetCard>
      <Explanation message={t(`settings.${settingKey}.explanation`)} />
    </Sheet>
  );
}

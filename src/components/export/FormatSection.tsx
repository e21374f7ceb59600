import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportFormat } from '@/hooks/use-export-view-model';
import type { IconName } from '../ui/Icon';
import { InsetCard } from '../ui/InsetCard';
import { RadioRow } from '../ui/RadioRow';
import { RowIcon } from '../ui/RowIcon';
import { Section } from '../ui/Section';

const FORMATS: { format: ExportFormat; icon: IconName }[] = [
  { format: 'pdf', icon: 'document-text-outline' },
  { format: 'png', icon: 'image-outline' },
  { format: 'csv', icon: 'grid-outline' },
];

interface FormatSectionProps {
  selectedFormat: ExportFormat;
  onSelect(format: ExportFormat): void;
}

export function FormatSection({ selectedFormat, onSelect }: FormatSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('export.format')}>
      <InsetCard role="radiogroup" aria-label={t('export.format')}>
        {FORMATS.map(({ format, icon }) => (
          <RadioRow
            key={format}
            leading={<RowIcon name={icon} />}
            title={t(`export.${format}.title`)}
            detail={t(`export.${format}.detail`)}
            isSelected={format === selectedFormat}
            onSelect={() => onSelect(format)}
          />
        ))}
      </InsetCard>
    </Section>
  );
}

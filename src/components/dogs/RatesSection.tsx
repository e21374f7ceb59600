import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DogFieldsState } from '@/hooks/use-dog-fields';
import { AmountRow } from '../ui/AmountRow';
import { InsetCard } from '../ui/InsetCard';
import { Section } from '../ui/Section';

const RATE_FIELDS = ['regularRate', 'secondRate'] as const;

interface RatesSectionProps {
  fields: DogFieldsState;
}

export function RatesSection({ fields }: RatesSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('dogEditor.rates')}>
      <InsetCard>
        {RATE_FIELDS.map((field) => (
          <AmountRow
            key={field}
            label={t(`dogEditor.${field}`)}
            value={fields.values[field]}
            errorCode={fields.errors[field]}
            onChangeText={(text) => fields.setField(field, text)}
            onBlur={() => fields.markTouched(field)}
          />
        ))}
      </InsetCard>
    </Section>
  );
}

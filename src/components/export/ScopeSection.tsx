import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Dog } from '@/lib/billing/dog';
import { usePalette } from '@/theme/palette-context';
import { RADII, SPACING } from '@/theme/tokens';
import { DogDot } from '../dogs/DogDot';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

interface ScopeSectionProps {
  dogs: Dog[];
  /** Null selects all dogs. */
  selectedDogId: string | null;
  onSelect(dogId: string | null): void;
}

export function ScopeSection({ dogs, selectedDogId, onSelect }: ScopeSectionProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const options = [{ id: null, name: t('export.allDogs'), color: null }, ...dogs];
  return (
    <Section title={t('dogs.title')}>
      <View role="radiogroup" aria-label={t('dogs.title')} style={styles.chips}>
        {options.map(({ id, name, color }) => {
          const isSelected = id === selectedDogId;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={isSelected}
              aria-label={name}
              onPress={() => onSelect(id)}
              style={styles.target}
            >
              <Row
                gap={SPACING.xs + SPACING.xxs}
                style={[
                  styles.chip,
                  { backgroundColor: isSelected ? palette.accent : palette.card },
                ]}
              >
                {color && <DogDot color={isSelected ? palette.textOnAccent : color} />}
                <AppText
                  variant="secondary"
                  weight="semibold"
                  color={isSelected ? 'textOnAccent' : 'text'}
                >
                  {name}
                </AppText>
              </Row>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs + SPACING.xxs },
  target: { maxWidth: '100%', paddingVertical: 3 },
  chip: {
    minHeight: 38,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.summary,
  },
});

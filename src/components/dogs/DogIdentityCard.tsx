import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DogFieldsState } from '@/hooks/use-dog-fields';
import { countCodePoints, MAX_NAME_LENGTH } from '@/lib/billing/text-limits';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme/tokens';
import { FieldMessage } from '../ui/FieldMessage';
import { InsetCard } from '../ui/InsetCard';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';
import { ColorSwatches } from './ColorSwatches';
import { DogAvatar } from './DogAvatar';

interface DogIdentityCardProps {
  fields: DogFieldsState;
}

export function DogIdentityCard({ fields }: DogIdentityCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, color } = fields.values;
  const nameError = fields.errors.name;
  return (
    <InsetCard>
      <View>
        <Row gap={SPACING.md} style={styles.nameRow}>
          <DogAvatar color={color} />
          <TextField
            label={t('dogEditor.name')}
            placeholder={t('dogEditor.name')}
            value={name}
            onChangeText={(text) => fields.setField('name', text)}
            onBlur={() => fields.markTouched('name')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            variant="heading"
            weight="semibold"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.nameInput}
          />
        </Row>
        {nameError && (
          <FieldMessage
            message={t(`errors.${nameError}`, {
              limit: MAX_NAME_LENGTH,
              length: countCodePoints(name.trim()),
            })}
          />
        )}
      </View>
      <ColorSwatches selectedColor={color} onSelect={(value) => fields.setField('color', value)} />
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  nameRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  nameInput: { flex: 1, minWidth: 0 },
});

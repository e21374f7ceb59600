import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import { WALK_STATUSES } from '@/lib/billing/walk';
import type { DraftRow, WalkFields } from '@/lib/forms/day-draft';
import { SPACING } from '@/theme/tokens';
import { DogAvatar } from '../dogs/DogAvatar';
import { AmountErrorMessage } from '../ui/AmountErrorMessage';
import { AmountField } from '../ui/AmountField';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { InsetCard } from '../ui/InsetCard';
import { Row } from '../ui/Row';
import { SegmentPicker } from '../ui/SegmentPicker';
import { Touchable } from '../ui/Touchable';
import { NoteField } from './NoteField';

interface WalkCardProps {
  row: DraftRow;
  onEdit(fields: WalkFields): void;
  onDelete(): void;
}

export function WalkCard({ row, onEdit, onDelete }: WalkCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatEditableAmount } = useFormatters();
  const { dog, walk, fields, patch, priceError } = row;
  const status = fields.status ?? walk.status;
  const slot = t(`walk.slot.${walk.slot}`);
  const walkName = `${dog.name}, ${slot}`;

  return (
    <InsetCard>
      <View>
        <Row isSpread style={styles.header}>
          <Row gap={SPACING.md} style={styles.identity}>
            <DogAvatar color={dog.color} />
            <View style={styles.text}>
              <AppText role="heading" weight="semibold">
                {dog.name}
              </AppText>
              <Row gap={SPACING.xs + SPACING.xxs} style={styles.details}>
                <AppText variant="caption" color="secondaryText">
                  {slot}
                </AppText>
                {walk.origin === 'backfill' && <Badge tone="pending" label={t('walk.filledIn')} />}
                {walk.origin === 'manual' && <Badge label={t('walk.oneOff')} />}
                {(walk.priceOverridden || 'price' in patch) && (
                  <Badge label={t('walk.priceChanged')} />
                )}
              </Row>
            </View>
          </Row>
          <AmountField
            label={t('dayEditor.priceOf', { walkName })}
            value={fields.priceText ?? formatEditableAmount(walk.price)}
            onChangeText={(priceText) => onEdit({ priceText })}
            isStruckThrough={status === 'skipped'}
            hasEditIcon
          />
        </Row>
        {priceError && <AmountErrorMessage errorCode={priceError} />}
        <View style={styles.status}>
          <SegmentPicker
            label={walkName}
            values={WALK_STATUSES}
            selectedValue={status}
            getLabel={(value) => t(`walk.status.${value}`)}
            onSelect={(value) => onEdit({ status: value })}
          />
        </View>
        <NoteField
          label={t('dayEditor.noteOf', { walkName })}
          value={fields.noteText ?? walk.note ?? ''}
          isTooLong={row.isNoteTooLong}
          onChangeText={(noteText) => onEdit({ noteText })}
        />
      </View>
      {walk.origin === 'manual' && (
        <Touchable aria-label={`${t('dayEditor.delete')}, ${walkName}`} onPress={onDelete}>
          <Row style={styles.deleteRow}>
            <Icon name="trash-outline" size={16} color="destructive" />
            <AppText variant="secondary" weight="medium" color="destructive">
              {t('dayEditor.delete')}
            </AppText>
          </Row>
        </Touchable>
      )}
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.md, rowGap: SPACING.sm },
  identity: { flexGrow: 1, flexBasis: 140 },
  text: { flex: 1 },
  details: { flexWrap: 'wrap', rowGap: SPACING.xxs },
  status: { paddingHorizontal: SPACING.md },
  deleteRow: { paddingHorizontal: SPACING.lg },
});

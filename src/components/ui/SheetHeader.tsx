import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/palette-context';
import { COMPACT_FONT_SCALE, RADII, SPACING } from '@/theme/tokens';
import { FontScaleLimitContext } from './AppText';
import { CenteredTitle } from './CenteredTitle';
import { IconButton } from './IconButton';
import { Row } from './Row';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  onClose(): void;
}

export function SheetHeader({ title, subtitle, action, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.header}>
      <View style={[styles.dragHandle, { backgroundColor: palette.controlOutline }]} />
      <FontScaleLimitContext value={COMPACT_FONT_SCALE}>
        <Row gap={SPACING.xs}>
          <View style={styles.side}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <CenteredTitle title={title} detail={subtitle} />
          <View style={[styles.side, styles.trailingSide]}>{action}</View>
        </Row>
      </FontScaleLimitContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  dragHandle: {
    width: 36,
    height: SPACING.xs,
    alignSelf: 'center',
    marginVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.pill,
    opacity: 0.4,
  },
  side: { minWidth: 68 },
  trailingSide: { alignItems: 'flex-end' },
});

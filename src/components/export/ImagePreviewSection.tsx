import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/palette-context';
import { RADII } from '@/theme/tokens';
import { Section } from '../ui/Section';
import { SummaryImage } from './SummaryImage';

interface ImagePreviewSectionProps extends ComponentProps<typeof SummaryImage> {
  onLayout(): void;
}

export function ImagePreviewSection({
  onLayout,
  ...imageProps
}: ImagePreviewSectionProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Section title={t('export.preview')}>
      <View onLayout={onLayout} style={[styles.frame, { borderColor: palette.separator }]}>
        <SummaryImage {...imageProps} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
});

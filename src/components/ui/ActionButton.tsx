import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/palette-context';
import type { ColorName } from '@/theme/palettes';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  primary: { fill: 'accent', text: 'textOnAccent' },
  tinted: { fill: 'accentTint', text: 'accent' },
  neutral: { fill: 'control', text: 'text' },
  card: { fill: 'card', text: 'text' },
  muted: { fill: 'control', text: 'secondaryText' },
  destructive: { fill: 'destructiveTint', text: 'destructive' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

interface ActionButtonProps {
  label: string;
  onPress(): void;
  /** The spoken name, when it says more than `label`. It must start with `label`. */
  accessibleName?: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  /** `block` fills its container's width. The other sizes are pills that fit their label. */
  size?: 'block' | 'medium' | 'small';
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function ActionButton({
  label,
  onPress,
  accessibleName = label,
  icon,
  tone = 'primary',
  size = 'block',
  isDisabled = false,
  isBusy = false,
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, text } = TONES[isDisabled ? 'muted' : tone];
  const isBlock = size === 'block';
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.content, styles[size], { backgroundColor: palette[fill] }]}>
        {isBusy && <ActivityIndicator aria-hidden color={palette[text]} />}
        {icon && !isBusy && <Icon name={icon} size={isBlock ? 20 : 17} color={text} />}
        <AppText
          variant={isBlock ? 'body' : 'secondary'}
          weight="semibold"
          color={text}
          align="center"
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.summary,
  },
  block: { minHeight: 52, paddingHorizontal: SPACING.lg, borderRadius: RADII.button },
  medium: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  small: { minHeight: 38, paddingHorizontal: SPACING.md },
});

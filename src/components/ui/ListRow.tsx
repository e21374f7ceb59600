import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type FontWeight } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

type ControlProps = Pick<
  ComponentProps<typeof Touchable>,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'disabled'
>;

interface ListRowProps extends ControlProps {
  title: string;
  titleWeight?: FontWeight;
  detail?: string;
  /** Follows the title, and wraps below it when there is no room. */
  value?: string | ReactElement;
  leading?: ReactNode;
  /** Defaults to a chevron on a row that has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleWeight,
  detail,
  value,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={17} />,
  ...controlProps
}: ListRowProps): ReactElement {
  const content = (
    <Row gap={SPACING.md} style={styles.content}>
      {leading}
      <Row isSpread style={styles.text}>
        <View style={detail ? styles.titleWithDetail : styles.title}>
          <AppText weight={titleWeight} color={controlProps.disabled ? 'secondaryText' : 'text'}>
            {title}
          </AppText>
          {detail && (
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          )}
        </View>
        {typeof value === 'string' ? (
          <AppText
            variant={detail ? 'body' : 'secondary'}
            color={detail ? 'text' : 'secondaryText'}
          >
            {value}
          </AppText>
        ) : (
          value
        )}
      </Row>
      {trailing}
    </Row>
  );
  if (!onPress) return content;

  const spokenParts = [title, detail, value].filter((part) => typeof part === 'string');
  return (
    <Touchable aria-label={spokenParts.join(', ')} onPress={onPress} {...controlProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  text: { flex: 1 },
  title: { maxWidth: '100%' },
  titleWithDetail: { flexGrow: 1, flexBasis: '55%' },
});

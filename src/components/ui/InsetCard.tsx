import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/theme/palette-context';
import { RADII } from '@/theme/tokens';
import { Divider } from './Divider';

interface InsetCardProps extends ViewProps {
  children: ReactNode;
}

/** A rounded card that draws a divider between its children. */
export function InsetCard({ children, style, ...viewProps }: InsetCardProps): ReactElement {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, { backgroundColor: palette.card }, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface CenteredTitleProps {
  title: string;
  detail?: string;
}

/** A heading that fills the space between the buttons of a row. */
export function CenteredTitle({ title, detail }: CenteredTitleProps): ReactElement {
  return (
    <View style={styles.text}>
      <AppText role="heading" weight="semibold" align="center">
        {title}
      </AppText>
      {detail && (
        <AppText variant="caption" color="secondaryText" align="center">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});

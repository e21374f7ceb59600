import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AmountErrorCode } from '@/lib/billing/money';
import { SPACING } from '@/theme/tokens';
import { AmountErrorMessage } from './AmountErrorMessage';
import { AmountField } from './AmountField';
import { AppText } from './AppText';
import { Row } from './Row';

interface AmountRowProps extends ComponentProps<typeof AmountField> {
  errorCode?: AmountErrorCode;
}

/** A card row with a label, an amount field and that field's error. */
export function AmountRow({ errorCode, ...fieldProps }: AmountRowProps): ReactElement {
  return (
    <View>
      <Row isSpread style={styles.row}>
        <AppText aria-hidden style={styles.label}>
          {fieldProps.label}
        </AppText>
        <AmountField {...fieldProps} />
      </Row>
      {errorCode && <AmountErrorMessage errorCode={errorCode} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.sm, paddingLeft: SPACING.lg, rowGap: SPACING.xs },
  label: { flexGrow: 1, flexBasis: '50%' },
});

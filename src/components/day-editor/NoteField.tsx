import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countCodePoints, MAX_NOTE_LENGTH } from '@/lib/billing/text-limits';
import { SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { FieldMessage } from '../ui/FieldMessage';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';

const COUNTER_THRESHOLD = MAX_NOTE_LENGTH - 100;

interface NoteFieldProps {
  label: string;
  value: string;
  isTooLong: boolean;
  onChangeText(text: string): void;
}

export function NoteField({ isTooLong, ...fieldProps }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const counterValues = {
    length: countCodePoints(fieldProps.value.trim()),
    limit: MAX_NOTE_LENGTH,
  };
  return (
    <>
      <Row style={styles.row}>
        <View style={styles.icon}>
          <Icon name="create-outline" size={16} />
        </View>
        <TextField
          {...fieldProps}
          multiline
          // The field grows with its text, and the sheet does the scrolling.
          scrollEnabled={false}
          variant="secondary"
          placeholder={t('dayEditor.addNote')}
          style={styles.input}
        />
      </Row>
      {counterValues.length >= COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          color={isTooLong ? 'destructive' : 'secondaryText'}
          align="right"
          style={styles.counter}
        >
          {t('dayEditor.noteCounter', counterValues)}
        </AppText>
      )}
      {isTooLong && <FieldMessage message={t('errors.noteTooLong', counterValues)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxs },
  icon: { alignSelf: 'flex-start', marginTop: SPACING.md + SPACING.xxs },
  // iOS gives a multiline input its own top padding unless `paddingTop` is set.
  input: { flex: 1, paddingTop: SPACING.md + 1, paddingBottom: SPACING.md },
  counter: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

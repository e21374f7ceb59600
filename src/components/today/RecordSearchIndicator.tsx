import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

export function RecordSearchIndicator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <Icon name="cloud-download-outline" size={16} />
      <AppText variant="caption" color="secondaryText">
        {t('sync.searching')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});

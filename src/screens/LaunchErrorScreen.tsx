import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { Page } from '@/components/ui/Page';
import type { LaunchState } from '@/hooks/use-session-launch';

interface LaunchErrorScreenProps {
  state: Extract<LaunchState, { status: 'error' }>;
}

export function LaunchErrorScreen({ state }: LaunchErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <View style={styles.centered}>
        <IllustratedMessage
          isWarning
          icon={state.cause === 'newerRelease' ? 'arrow-up-circle-outline' : 'alert-circle-outline'}
          title={t(`errors.launch.${state.cause}.title`)}
          message={t(`errors.launch.${state.cause}.message`)}
        >
          <ActionButton label={t('common.tryAgain')} onPress={state.retry} />
        </IllustratedMessage>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});

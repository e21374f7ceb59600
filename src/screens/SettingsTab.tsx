import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DogsLinkCard } from '@/components/settings/DogsLinkCard';
import { RecordsSection } from '@/components/settings/RecordsSection';
import { SettingSections } from '@/components/settings/SettingSections';
import { AppText } from '@/components/ui/AppText';
import { Page } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { QueryFallbackPage } from '@/components/ui/QueryFallbackPage';
import { useSettingsViewModel } from '@/hooks/use-settings-view-model';

export function SettingsTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewModel = useSettingsViewModel();
  if (viewModel.status !== 'ready') {
    return <QueryFallbackPage title={t('tabs.settings')} state={viewModel} />;
  }

  return (
    <Page>
      <PageTitle title={t('tabs.settings')} />
      <DogsLinkCard
        dogs={viewModel.dogs}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Settings', params: { screen: 'DogList' } })
        }
      />
      <SettingSections
        settings={viewModel.settings}
        onChangeAutoConfirm={viewModel.setAutoConfirm}
      />
      <RecordsSection
        syncStatus={viewModel.syncStatus}
        exportAll={viewModel.exportAll}
        onRetrySync={viewModel.retrySync}
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {t('settings.privacy')}
      </AppText>
    </Page>
  );
}

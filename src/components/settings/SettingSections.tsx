import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrency } from '@/lib/billing/currency';
import type { Settings } from '@/lib/billing/settings';
import { formatOrdinal } from '@/lib/format/date-formatter';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { RowIcon } from '../ui/RowIcon';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

interface SettingSectionsProps {
  settings: Settings;
  onChangeAutoConfirm(isOn: boolean): void;
}

export function SettingSections({
  settings,
  onChangeAutoConfirm,
}: SettingSectionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { code, symbol } = getCurrency(settings.currency);
  return (
    <>
      <Section title={t('settings.billing')}>
        <InsetCard>
          <ListRow
            leading={<RowIcon name="calendar-number-outline" />}
            title={t('settings.periodStartDay.title')}
            value={formatOrdinal(settings.periodStartDay)}
            onPress={() => navigation.navigate('PeriodStartDay')}
          />
          <ListRow
            leading={<RowIcon name="cash-outline" />}
            title={t('settings.currency.title')}
            value={symbol === code ? code : `${code} ${symbol}`}
            onPress={() => navigation.navigate('Currency')}
          />
          <ListRow
            leading={<RowIcon name="sunny-outline" />}
            title={t('settings.weekendMode.title')}
            value={t(`settings.option.${settings.weekendMode}`)}
            onPress={() => navigation.navigate('SettingChoice', { settingKey: 'weekendMode' })}
          />
          <SwitchRow
            leading={<RowIcon name="flash-outline" />}
            title={t('settings.autoConfirm.title')}
            isOn={settings.autoConfirm}
            onChange={onChangeAutoConfirm}
          />
        </InsetCard>
      </Section>
      <Section title={t('settings.display')}>
        <InsetCard>
          <ListRow
            leading={<RowIcon name="calendar-clear-outline" />}
            title={t('settings.weekStart.title')}
            value={t(`settings.option.${settings.weekStart}`)}
            onPress={() => navigation.navigate('SettingChoice', { settingKey: 'weekStart' })}
          />
          <ListRow
            leading={<RowIcon name="moon-outline" />}
            title={t('settings.theme.title')}
            value={t(`settings.option.${settings.theme}`)}
            onPress={() => navigation.navigate('SettingChoice', { settingKey: 'theme' })}
          />
        </InsetCard>
      </Section>
    </>
  );
}

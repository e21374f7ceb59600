import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingPickerSheet } from '@/components/settings/SettingPickerSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/use-formatters';
import { useSession, useSettings } from '@/hooks/use-session';
import { listCurrencies } from '@/lib/billing/currency';
import { createAmountFormatter } from '@/lib/format/amount-formatter';

const EXAMPLE_AMOUNT = 1500;

export function CurrencyModal(): ReactElement {
  const { t } = useTranslation();
  const { region } = useSession().services;
  const { formatAmount } = useFormatters();
  const [currency, setCurrency] = useState(useSettings().currency);
  const [options] = useState(() =>
    listCurrencies(currency).map(({ code, name }) => ({ value: code, label: `${name} (${code})` })),
  );
  return (
    <SettingPickerSheet
      entry={{ key: 'currency', value: currency }}
      options={options}
      onSelect={setCurrency}
    >
      <ListRow
        title={t('settings.currency.result', { amount: formatAmount(EXAMPLE_AMOUNT) })}
        value={createAmountFormatter(region, currency).formatAmount(EXAMPLE_AMOUNT)}
      />
    </SettingPickerSheet>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingPickerSheet } from '@/components/settings/SettingPickerSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/use-formatters';
import { useSettings, useToday } from '@/hooks/use-session';
import { getBillingPeriod } from '@/lib/billing/billing-period';
import { MAX_PERIOD_START_DAY } from '@/lib/billing/settings';
import { formatOrdinal } from '@/lib/format/date-formatter';

const START_DAYS = Array.from({ length: MAX_PERIOD_START_DAY }, (_, index) => index + 1);

export function PeriodStartDayModal(): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const [startDay, setStartDay] = useState(useSettings().periodStartDay);
  const period = getBillingPeriod(useToday(), startDay);
  return (
    <SettingPickerSheet
      entry={{ key: 'periodStartDay', value: startDay }}
      options={START_DAYS.map((day) => ({
        value: String(day),
        label: t('settings.periodStartDay.option', { day: formatOrdinal(day) }),
      }))}
      onSelect={(value) => setStartDay(Number(value))}
    >
      <ListRow
        title={t('settings.periodStartDay.result')}
        value={formatDateRange(period, 'short', 'always')}
      />
    </SettingPickerSheet>
  );
}

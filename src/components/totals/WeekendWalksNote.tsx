import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import { sumPrices } from '@/lib/billing/period-totals';
import { groupByDate, type Walk } from '@/lib/billing/walk';
import { Icon } from '../ui/Icon';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { RowIcon } from '../ui/RowIcon';

interface WeekendWalksNoteProps {
  walks: Walk[];
}

/** Counts the walks on hidden weekends, and expands into a link to each of their days. */
export function WeekendWalksNote({ walks }: WeekendWalksNoteProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <InsetCard>
      <ListRow
        leading={<RowIcon name="sunny-outline" color="pending" />}
        title={t('totals.weekendWalks', { count: walks.length })}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={17} />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        [...groupByDate(walks)].map(([date, dayWalks]) => (
          <ListRow
            key={date}
            title={formatDate(date, 'weekdayLong')}
            detail={t('figures.walkCount', { count: dayWalks.length })}
            value={formatAmount(sumPrices(dayWalks).amount)}
            onPress={() => navigation.navigate('DayEditor', { date })}
          />
        ))}
    </InsetCard>
  );
}

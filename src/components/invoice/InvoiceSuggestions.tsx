import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import { useRelativeDateFormatter } from '@/hooks/use-relative-date';
import { isBilledAtRate, type InvoiceComparison } from '@/lib/billing/invoice-check';
import type { DateRange } from '@/lib/billing/local-date';
import type { Subtotal } from '@/lib/billing/period-totals';
import { getRate, type WalkWithDog } from '@/lib/billing/walk';
import { usePalette } from '@/theme/palette-context';
import { DogDot } from '../dogs/DogDot';
import { ActionButton } from '../ui/ActionButton';
import { Explanation } from '../ui/Explanation';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface InvoiceSuggestionsProps {
  comparison: InvoiceComparison;
  pending: Subtotal;
  period: DateRange;
}

export function InvoiceSuggestions({
  comparison,
  pending,
  period,
}: InvoiceSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const { formatAmount } = useFormatters();
  const formatRelativeDate = useRelativeDateFormatter();
  const { candidateWalks, isExplainedByAllPending } = comparison;

  function describeCandidate(walk: WalkWithDog): string {
    const cause = isBilledAtRate(walk, comparison.difference)
      ? t('invoice.usualRate', { amount: formatAmount(getRate(walk.dog, walk.slot)) })
      : t(`invoice.status.${walk.status}`);
    return [walk.slot === 2 && t('walk.slot.2'), cause, walk.note].filter(Boolean).join(' · ');
  }

  if (candidateWalks.length === 0 && !isExplainedByAllPending) {
    return (
      <>
        <Explanation message={t('invoice.unexplained')} />
        <ActionButton
          tone="tinted"
          icon="share-outline"
          label={t('invoice.sendStatement')}
          onPress={() => navigation.navigate('Export', { period })}
        />
      </>
    );
  }

  return (
    <Section title={t('invoice.suggestions')}>
      <InsetCard>
        {isExplainedByAllPending && (
          <ListRow
            leading={<DogDot color={palette.pending} isHollow />}
            title={t('invoice.allPending', { count: pending.count })}
            titleWeight="semibold"
            detail={t('invoice.status.pending')}
            value={formatAmount(pending.amount)}
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
          />
        )}
        {candidateWalks.map((walk) => (
          <ListRow
            key={walk.id}
            leading={<DogDot color={walk.dog.color} />}
            title={t('common.pair', {
              first: walk.dog.name,
              second: formatRelativeDate(walk.date, 'weekdayShort'),
            })}
            titleWeight="semibold"
            detail={describeCandidate(walk)}
            value={formatAmount(walk.price)}
            onPress={() => navigation.navigate('DayEditor', { date: walk.date })}
          />
        ))}
      </InsetCard>
    </Section>
  );
}

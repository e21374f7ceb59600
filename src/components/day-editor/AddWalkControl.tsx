import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import type { Dog } from '@/lib/billing/dog';
import { getRate, type Slot } from '@/lib/billing/walk';
import { findFreeSlot, type DraftRow } from '@/lib/forms/day-draft';
import { DogAvatar } from '../dogs/DogAvatar';
import { ActionButton } from '../ui/ActionButton';
import { Icon } from '../ui/Icon';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface AddWalkControlProps {
  dogs: Dog[];
  rows: DraftRow[];
  onAdd(dog: Dog, slot: Slot): void;
  onExpand(): void;
}

/** The "Add walk" button, which expands into a list of dogs. */
export function AddWalkControl({ dogs, rows, onAdd, onExpand }: AddWalkControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded) {
    return (
      <ActionButton
        tone="tinted"
        icon="add"
        label={t('dayEditor.addWalk')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  function describeSlot(dog: Dog, slot: Slot | undefined): string {
    if (!slot) return t('dayEditor.noFreeSlot');
    return t('common.pair', {
      first: t(`walk.slot.${slot}`),
      second: formatAmount(getRate(dog, slot)),
    });
  }

  return (
    <Section title={t('dayEditor.pickDog')}>
      <InsetCard onLayout={onExpand}>
        {dogs.map((dog) => {
          const slot = findFreeSlot(rows, dog);
          return (
            <ListRow
              key={dog.id}
              leading={<DogAvatar color={dog.color} />}
              title={dog.name}
              titleWeight="semibold"
              detail={describeSlot(dog, slot)}
              disabled={!slot}
              trailing={slot ? <Icon name="add-circle" size={26} color="accent" /> : null}
              onPress={() => {
                setIsExpanded(false);
                if (slot) onAdd(dog, slot);
              }}
            />
          );
        })}
      </InsetCard>
      <ActionButton
        tone="neutral"
        label={t('common.cancel')}
        onPress={() => setIsExpanded(false)}
      />
    </Section>
  );
}

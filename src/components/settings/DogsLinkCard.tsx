import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dog } from '@/lib/billing/dog';
import { SPACING } from '@/theme/tokens';
import { DogDot } from '../dogs/DogDot';
import { AppText } from '../ui/AppText';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { RowIcon } from '../ui/RowIcon';

const MAX_DOT_COUNT = 5;

interface DogsLinkCardProps {
  dogs: Dog[];
  onPress(): void;
}

export function DogsLinkCard({ dogs, onPress }: DogsLinkCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InsetCard>
      <ListRow
        aria-label={`${t('dogs.title')}, ${dogs.length}`}
        leading={<RowIcon name="paw" />}
        title={t('dogs.title')}
        value={
          <Row gap={SPACING.xs}>
            {dogs.slice(0, MAX_DOT_COUNT).map((dog) => (
              <DogDot key={dog.id} color={dog.color} />
            ))}
            {dogs.length > MAX_DOT_COUNT && (
              <AppText variant="secondary" color="secondaryText">
                {dogs.length}
              </AppText>
            )}
          </Row>
        }
        onPress={onPress}
      />
    </InsetCard>
  );
}

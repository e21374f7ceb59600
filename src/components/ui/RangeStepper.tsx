import type { ReactElement } from 'react';
import { useChangeAnnouncement } from '@/hooks/use-announcement';
import { SPACING } from '@/theme/tokens';
import { CenteredTitle } from './CenteredTitle';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface RangeStepperProps {
  title: string;
  detail?: string;
  previousLabel: string;
  nextLabel: string;
  onStep(offset: -1 | 1): void;
}

/** Arrows that move between months or billing periods. */
export function RangeStepper({
  title,
  detail,
  previousLabel,
  nextLabel,
  onStep,
}: RangeStepperProps): ReactElement {
  useChangeAnnouncement(title);
  return (
    <Row gap={SPACING.xs}>
      <IconButton icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      <CenteredTitle title={title} detail={detail} />
      <IconButton icon="chevron-forward" label={nextLabel} onPress={() => onStep(1)} />
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayContent } from '@/hooks/use-day-editor-view-model';
import { AddFirstDogMessage } from '../dogs/AddFirstDogMessage';
import { IllustratedMessage } from '../ui/IllustratedMessage';
import { Notice } from '../ui/Notice';
import { AddWalkControl } from './AddWalkControl';
import { FutureDay } from './FutureDay';
import { WalkCard } from './WalkCard';

interface DayWalksProps {
  day: DayContent;
  onExpandDogList(): void;
}

export function DayWalks({ day, onExpandDogList }: DayWalksProps): ReactElement {
  const { t } = useTranslation();
  const orphanNotice = day.hasOrphanedEdits && <Notice message={t('dayEditor.dogDeleted')} />;
  if (day.dogs.length === 0) {
    return (
      <>
        {orphanNotice}
        <AddFirstDogMessage title={t('dogs.emptyTitle')} message={t('dayEditor.noDogs')} />
      </>
    );
  }
  if (day.futureWalks) return <FutureDay walks={day.futureWalks} />;

  return (
    <>
      {orphanNotice}
      {day.rows.length === 0 && (
        <IllustratedMessage
          icon="calendar-clear-outline"
          title={t('dayEditor.emptyTitle')}
          message={t('dayEditor.emptyMessage')}
        />
      )}
      {day.rows.map((row) => (
        <WalkCard
          key={`${row.dog.id}/${row.walk.slot}`}
          row={row}
          onEdit={(fields) => day.editWalk(row, fields)}
          onDelete={() => day.deleteWalk(row)}
        />
      ))}
      <AddWalkControl
        dogs={day.dogs}
        rows={day.rows}
        onAdd={day.addWalk}
        onExpand={onExpandDogList}
      />
    </>
  );
}

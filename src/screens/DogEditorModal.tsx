import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountFromSection } from '@/components/dogs/CountFromSection';
import { DogIdentityCard } from '@/components/dogs/DogIdentityCard';
import { RatesSection } from '@/components/dogs/RatesSection';
import { ScheduleSection } from '@/components/dogs/ScheduleSection';
import { ActionButton } from '@/components/ui/ActionButton';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { InsetCard } from '@/components/ui/InsetCard';
import { ListRow } from '@/components/ui/ListRow';
import { SaveButton } from '@/components/ui/SaveButton';
import { Sheet } from '@/components/ui/Sheet';
import { useDogEditorViewModel, type DogEditorParams } from '@/hooks/use-dog-editor-view-model';
import { useFormatters } from '@/hooks/use-formatters';
import { useScrollToEnd } from '@/hooks/use-scroll-to-end';

export function DogEditorModal({ route }: StaticScreenProps<DogEditorParams>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { scrollRef, scrollToEnd } = useScrollToEnd();
  const { dog, fields, editor, save, requestDelete } = useDogEditorViewModel(route.params);

  return (
    <Sheet
      title={t(dog ? 'dogEditor.editTitle' : 'dogEditor.newTitle')}
      action={<SaveButton isDisabled={!fields.validDog} onPress={save} />}
      isFullHeight
      scrollRef={scrollRef}
      dialog={editor.dialog}
      errorMessage={editor.errorMessage}
      onClose={editor.requestClose}
    >
      <DogIdentityCard fields={fields} />
      <RatesSection fields={fields} />
      <ScheduleSection
        schedule={fields.values.schedule}
        onChange={(schedule) => fields.setField('schedule', schedule)}
      />
      {dog ? (
        <>
          <FieldMessage
            icon="time-outline"
            color="secondaryText"
            message={t('dogEditor.appliesFromTomorrow')}
          />
          <InsetCard>
            <ListRow
              title={t('dogEditor.countedFrom')}
              value={formatDate(dog.countFrom, 'weekdayShort', 'always')}
            />
          </InsetCard>
          <ActionButton
            tone="destructive"
            icon="trash-outline"
            label={t('dogEditor.delete.open')}
            onPress={() => requestDelete(dog)}
          />
        </>
      ) : (
        <CountFromSection fields={fields} onOpenCalendar={scrollToEnd} />
      )}
    </Sheet>
  );
}

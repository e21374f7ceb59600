import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeAnnouncement } from '@/hooks/use-announcement';
import { useSettings, useToday } from '@/hooks/use-session';
import type { NewDog } from '@/lib/billing/dog';
import { planInitialWalks } from '@/lib/billing/walk-generation';
import { FieldMessage } from '../ui/FieldMessage';

export function BackfillPreview(props: Pick<NewDog, 'schedule' | 'countFrom'>): ReactElement {
  const { t } = useTranslation();
  // The rates do not affect the count, and may not be valid yet.
  const dog = { ...props, regularRate: 0, secondRate: 0 };
  const walks = planInitialWalks(dog, useToday(), useSettings());
  const confirmedCount = walks.filter((walk) => walk.status === 'confirmed').length;

  function describeWalks(): string {
    const count = walks.length;
    if (Object.values(props.schedule).every((walkCount) => walkCount === 0)) {
      return t('dogEditor.preview.noSchedule');
    }
    if (confirmedCount === 0) return t('dogEditor.preview.pending', { count });
    return [
      t('dogEditor.preview.total', { count }),
      t('dogEditor.preview.confirmedToday', { count: confirmedCount }),
      ...(count > confirmedCount
        ? [t('dogEditor.preview.others', { count: count - confirmedCount })]
        : []),
    ].join(' ');
  }

  const message = describeWalks();
  useChangeAnnouncement(message);
  return walks.length > 0 ? (
    <FieldMessage icon="repeat" color="pending" message={message} />
  ) : (
    <FieldMessage icon="information-circle-outline" color="secondaryText" message={message} />
  );
}

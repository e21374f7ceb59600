import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from './show-toast';
import { useAppState } from './use-session';

/** Shows a toast each time records arrive from the cloud. */
export function useArrivalToast(): void {
  const { t } = useTranslation();
  const arrival = useAppState((state) => state.lastArrival);
  useEffect(() => {
    if (!arrival) return;
    const { addedDogCount, addedWalkCount } = arrival;
    const dogs = t('sync.dogCount', { count: addedDogCount });
    showToast(
      addedDogCount > 0 ? t('sync.restored', { dogs, count: addedWalkCount }) : t('sync.updated'),
    );
  }, [arrival, t]);
}

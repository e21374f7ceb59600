import type { TFunction } from 'i18next';

const MAX_LISTED_COUNT = 4;

/** Returns text such as `Biscuit, Juno and Otis`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[], t: TFunction): string {
  const hiddenCount = items.length - (MAX_LISTED_COUNT - 1);
  const listedItems =
    items.length > MAX_LISTED_COUNT
      ? [...items.slice(0, -hiddenCount), t('common.more', { count: hiddenCount })]
      : items;
  if (listedItems.length < 2) return listedItems.join('');
  return t('common.list', { head: listedItems.slice(0, -1).join(', '), last: listedItems.at(-1) });
}

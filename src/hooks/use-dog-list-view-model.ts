import type { Dog } from '@/lib/billing/dog';
import { getDogList } from '@/lib/queries/dog-list';
import { useDatabaseQuery, type Loadable } from './use-database-query';

export function useDogListViewModel(): Loadable<{ dogs: Dog[] }> {
  const query = useDatabaseQuery(getDogList, undefined);
  return query.status === 'ready' ? { status: 'ready', dogs: query.data } : query;
}

import { useEffect, useState } from 'react';
import type { Query } from '@/lib/queries/query';
import { useSession } from './use-session';

export type UnreadyQuery = { status: 'loading' } | { status: 'error'; retry(): void };

/** A view model: `Content` is available once the status is `ready`. */
export type Loadable<Content> = UnreadyQuery | ({ status: 'ready' } & Content);

/**
 * Runs `query` on mount and after each commit. The previous data stays until the next arrives, so
 * a screen never flashes empty. `query` and `input` must keep their identity between renders.
 */
export function useDatabaseQuery<Input, Data>(
  query: Query<Input, Data>,
  input: Input,
): Loadable<{ data: Data }> {
  const session = useSession();
  const [state, setState] = useState<Loadable<{ data: Data }>>({ status: 'loading' });

  useEffect(() => {
    // The database queue settles queries in call order, so the last result is the newest.
    function loadData(): void {
      session.runQuery(query, input).then(
        (data) => setState({ status: 'ready', data }),
        () => setState({ status: 'error', retry: loadData }),
      );
    }
    loadData();
    return session.store.subscribe((current, previous) => {
      if (current.dataRevision !== previous.dataRevision) loadData();
    });
  }, [session, query, input]);

  return state;
}

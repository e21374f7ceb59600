import { useEffect, useState } from 'react';
import { UnsupportedSchemaError } from '@/lib/database/database';
import type { Services } from '@/lib/services';
import { openAppSession, type AppSession } from '@/stores/app-session';

export type LaunchState =
  | { status: 'loading' }
  | { status: 'error'; cause: 'newerRelease' | 'unreadable'; retry(): void }
  | { status: 'ready'; session: AppSession };

export function useSessionLaunch(services: Services): LaunchState {
  const [state, setState] = useState<LaunchState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openAppSession(services).then(
      (session) => {
        setState({ status: 'ready', session });
        return session;
      },
      (error: unknown) => {
        setState({
          status: 'error',
          cause: error instanceof UnsupportedSchemaError ? 'newerRelease' : 'unreadable',
          retry() {
            setState({ status: 'loading' });
            setAttemptCount(attemptCount + 1);
          },
        });
      },
    );
    return () => void opening.then((session) => session?.close());
  }, [services, attemptCount]);

  return state;
}

import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { LocalDate } from '@/lib/billing/local-date';
import type { Settings } from '@/lib/billing/settings';
import type { AppSession, AppState } from '@/stores/app-session';

export const SessionContext = createContext<AppSession | null>(null);

export function useSession(): AppSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useAppState<Slice>(selector: (state: AppState) => Slice): Slice {
  return useStore(useSession().store, selector);
}

export function useSettings(): Settings {
  // Each commit reads a new Settings object, so only a changed value causes a render.
  return useAppState(useShallow((state) => state.settings));
}

export function useToday(): LocalDate {
  return useAppState((state) => state.today);
}

import type { Services } from '@/lib/services';

export interface FakeForeground {
  subscribe: Services['subscribeToForeground'];
  setForeground(isForeground: boolean): void;
}

export function createFakeForeground(): FakeForeground {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: (isForeground) => listeners.forEach((listener) => listener(isForeground)),
  };
}

import type { FlagStore } from '@/lib/services';

export function createFakeFlagStore(): FlagStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}

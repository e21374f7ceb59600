import { useEffect } from 'react';
import { create } from 'zustand';

// The platforms' double-tap interval.
const COOLDOWN_MS = 300;

const useCooldownStore = create(() => ({ isActive: false }));
let cooldownTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Call it when a tap puts another control under the owner's finger. `TapGuard` then absorbs the
 * second tap of a double tap.
 */
export function startTapCooldown(): void {
  clearTimeout(cooldownTimer);
  useCooldownStore.setState({ isActive: true });
  cooldownTimer = setTimeout(() => useCooldownStore.setState({ isActive: false }), COOLDOWN_MS);
}

export function useIsTapCooldownActive(): boolean {
  return useCooldownStore((state) => state.isActive);
}

/** Starts the cooldown when an overlay appears, and again when it disappears. */
export function useOverlayTapCooldown(): void {
  useEffect(() => {
    startTapCooldown();
    return startTapCooldown;
  }, []);
}

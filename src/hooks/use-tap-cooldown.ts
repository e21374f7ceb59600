import { useEffect, useState } from 'react';

// The platforms' double-tap interval.
const COOLDOWN_MS = 300;

interface TapCooldown {
  isActive: boolean;
  start(): void;
}

/** Marks the interval after a tap in which a second tap would be part of a double tap. */
export function useTapCooldown(): TapCooldown {
  const [isActive, setIsActive] = useState(false);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setIsActive(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isActive]);
  return { isActive, start: () => setIsActive(true) };
}

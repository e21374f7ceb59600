/** An edit's timestamp exceeds the previous one even when the clock has moved back. */
export function getNextUpdatedAt(previousUpdatedAt: number | null, now: number): number {
  return previousUpdatedAt === null ? now : Math.max(now, previousUpdatedAt + 1);
}

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;

/** The limits count Unicode code points, as SQLite's `length()` does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

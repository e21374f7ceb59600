import type { LocalDate } from './local-date';

/** Records that the owner undid a dog's generation after `date`, because the clock was ahead. */
export interface Rewind {
  dogId: string;
  date: LocalDate;
  /** The earliest `createdAt` among the walks that were discarded. */
  generatedSince: number;
}

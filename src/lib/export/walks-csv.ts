import { unparse } from 'papaparse';
import { formatDecimalAmount } from '../billing/money';
import type { WalkWithDog } from '../billing/walk';

const COLUMNS = [
  'date',
  'dog',
  'slot',
  'status',
  'price',
  'currency',
  'overridden',
  'filled_in_afterwards',
  'note',
];

// Excel reads a file as UTF-8 only when it starts with a byte-order mark.
const BYTE_ORDER_MARK = '\ufeff';
// A spreadsheet runs a cell that starts this way as a formula, unless an apostrophe precedes it.
const FORMULA_START = /^[=+\-@\t\r]/;

export function buildWalksCsv(walks: WalkWithDog[], currency: string): string {
  const rows = walks.map((walk) => [
    walk.date,
    walk.dog.name,
    walk.slot,
    walk.status,
    formatDecimalAmount(walk.price),
    currency,
    walk.priceOverridden,
    walk.origin === 'backfill',
    walk.note,
  ]);
  return `${BYTE_ORDER_MARK}${unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA_START })}\r\n`;
}

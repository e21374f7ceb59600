import type { z } from 'zod';
import type { Dog } from '../billing/dog';
import { formatWalkKey, splitIntoPages, type RecordSet, type WalkRecord } from './record-set';
import {
  formatSchema,
  headerSchema,
  SNAPSHOT_FORMAT,
  walkPageSchema,
  type WalkTuple,
} from './snapshot-schema';
import type { TimerScope } from './timer-scope';

type DecodedSnapshot =
  { state: 'changed'; records: RecordSet } | { state: 'invalid' | 'newerFormat' };

function encodeWalk(walk: WalkRecord, dogs: Dog[]): WalkTuple {
  return [
    dogs.findIndex((dog) => dog.id === walk.dogId),
    walk.date,
    walk.slot,
    walk.origin,
    walk.price,
    walk.priceOverridden,
    walk.status,
    walk.note,
    walk.confirmedAt,
    walk.createdAt,
    walk.updatedAt,
    walk.deletedAt,
  ];
}

/** Returns JSON Lines: a header with everything but the walks, then one page of walks a line. */
export async function encodeSnapshot(
  { dogs, walks, settings, rewinds }: RecordSet,
  timers: TimerScope,
): Promise<string> {
  const header = { format: SNAPSHOT_FORMAT, walkCount: walks.length, dogs, settings, rewinds };
  const lines = [JSON.stringify(header)];
  for (const [pageIndex, page] of splitIntoPages(walks).entries()) {
    if (pageIndex > 0) await timers.yieldToEventLoop();
    lines.push(JSON.stringify(page.map((walk) => encodeWalk(walk, dogs))));
  }
  return `${lines.join('\n')}\n`;
}

function decodeWalk(tuple: WalkTuple, dogs: Dog[]): WalkRecord {
  const dog = dogs[tuple[0]];
  if (!dog) throw new Error(`No dog has index ${tuple[0]}`);
  const walk: WalkRecord = {
    dogId: dog.id,
    date: tuple[1],
    slot: tuple[2],
    origin: tuple[3],
    price: tuple[4],
    priceOverridden: tuple[5],
    status: tuple[6],
    note: tuple[7],
    confirmedAt: tuple[8],
    createdAt: tuple[9],
    updatedAt: tuple[10],
    deletedAt: tuple[11],
  };
  if ((walk.confirmedAt !== null) !== (walk.status === 'confirmed')) {
    throw new Error(`confirmedAt ${walk.confirmedAt} contradicts status ${walk.status}`);
  }
  return walk;
}

function parseLine<Value>(schema: z.ZodType<Value>, line: string): Value {
  // On Hermes, the validators that zod builds with `new Function` would be compiled at run time.
  return schema.parse(JSON.parse(line), { jitless: true });
}

function addUniqueKey(keys: Set<string>, key: string): void {
  if (keys.has(key)) throw new Error(`Key ${key} occurs twice`);
  keys.add(key);
}

async function decodeRecords(
  headerLine: string,
  pageLines: string[],
  timers: TimerScope,
): Promise<RecordSet> {
  const { walkCount, dogs, settings, rewinds } = parseLine(headerSchema, headerLine);
  const dogIds = new Set<string>();
  const settingKeys = new Set<string>();
  for (const dog of dogs) addUniqueKey(dogIds, dog.id);
  for (const setting of settings) addUniqueKey(settingKeys, setting.key);
  for (const { dogId } of rewinds) {
    if (!dogIds.has(dogId)) throw new Error(`No dog has the dogId ${dogId} of a rewind`);
  }

  const walks: WalkRecord[] = [];
  const walkKeys = new Set<string>();
  for (const [pageIndex, line] of pageLines.entries()) {
    if (pageIndex > 0) await timers.yieldToEventLoop();
    for (const tuple of parseLine(walkPageSchema, line)) {
      const walk = decodeWalk(tuple, dogs);
      addUniqueKey(walkKeys, formatWalkKey(walk));
      walks.push(walk);
    }
  }
  if (walks.length !== walkCount) {
    throw new Error(`walkCount is ${walkCount}, but ${walks.length} walks follow`);
  }
  return { dogs, walks, settings, rewinds };
}

/** Accepts a snapshot whole or not at all. */
export async function decodeSnapshot(text: string, timers: TimerScope): Promise<DecodedSnapshot> {
  const [headerLine = '', ...pageLines] = text.trimEnd().split('\n');
  try {
    const { format } = parseLine(formatSchema, headerLine);
    if (format > SNAPSHOT_FORMAT) return { state: 'newerFormat' };
    return { state: 'changed', records: await decodeRecords(headerLine, pageLines, timers) };
  } catch {
    return { state: 'invalid' };
  }
}

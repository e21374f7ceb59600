/**
 * The entry at index N upgrades the schema from `user_version` N to N + 1. A released entry is
 * never edited: a schema change is a new entry.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE dogs (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    color TEXT NOT NULL,
    regular_rate INTEGER NOT NULL CHECK (regular_rate >= 0),
    second_rate INTEGER NOT NULL CHECK (second_rate >= 0),
    schedule TEXT NOT NULL CHECK (json_valid(schedule)),
    count_from TEXT NOT NULL CHECK (count_from IS date(count_from)),
    last_generated_date TEXT NOT NULL CHECK (last_generated_date IS date(last_generated_date)),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER
  ) STRICT;

  -- A walk's key is (dog_id, date, slot). Its id is a hash of that key and has no index, because
  -- each new walk would change another page of it.
  CREATE TABLE walks (
    id TEXT NOT NULL,
    dog_id TEXT NOT NULL REFERENCES dogs (id),
    date TEXT NOT NULL CHECK (date IS date(date)),
    slot INTEGER NOT NULL CHECK (slot IN (1, 2)),
    origin TEXT NOT NULL CHECK (origin = 'scheduled' OR origin = 'backfill' OR origin = 'manual'),
    price INTEGER NOT NULL CHECK (price >= 0),
    price_overridden INTEGER NOT NULL CHECK (price_overridden IN (0, 1)),
    status TEXT NOT NULL CHECK (status = 'pending' OR status = 'confirmed' OR status = 'skipped'),
    note TEXT CHECK (length(note) <= 500),
    confirmed_at INTEGER CHECK ((confirmed_at IS NOT NULL) = (status = 'confirmed')),
    created_at INTEGER NOT NULL,
    updated_at INTEGER,
    deleted_at INTEGER
  ) STRICT;
  CREATE UNIQUE INDEX walks_by_dog ON walks (dog_id, date, slot);
  CREATE INDEX walks_by_date ON walks (date);
  CREATE INDEX pending_walks_by_date ON walks (date) WHERE status = 'pending';

  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value)),
    created_at INTEGER NOT NULL,
    updated_at INTEGER
  ) STRICT;

  CREATE TABLE rewinds (
    dog_id TEXT NOT NULL REFERENCES dogs (id),
    date TEXT NOT NULL CHECK (date IS date(date)),
    generated_since INTEGER NOT NULL,
    PRIMARY KEY (dog_id, date, generated_since)
  ) STRICT;

  CREATE TABLE merged_snapshots (
    installation_id TEXT PRIMARY KEY,
    version TEXT NOT NULL
  ) STRICT;

  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    revision INTEGER NOT NULL,
    installation_id TEXT,
    pushed_revision INTEGER,
    pushed_version TEXT,
    pushed_at INTEGER,
    download_started_at INTEGER
  ) STRICT;
  INSERT INTO sync_state (id, revision) VALUES (1, 0);
  `,
];

/**
 * The migration at index N upgrades `PRAGMA user_version` from N to N + 1.
 * A released migration is never edited; append a new one.
 */
export const MIGRATIONS = [
  `
  -- The long columns come last, so that reading a preview does not load overflow pages.
  CREATE TABLE entries (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL UNIQUE CHECK (date IS date(date, '+0 days')),
    word_count INTEGER NOT NULL CHECK (word_count >= 0),
    rating INTEGER NOT NULL CHECK (rating BETWEEN 1 AND 3),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    preview TEXT NOT NULL,
    first_line TEXT NOT NULL,
    search_text TEXT NOT NULL,
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 5000)
  );
  CREATE INDEX entries_summary ON entries (date, rating, word_count);

  CREATE TABLE images (
    id TEXT PRIMARY KEY NOT NULL,
    entry_id TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 3),
    local_path TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    bytes INTEGER NOT NULL CHECK (bytes > 0),
    UNIQUE (entry_id, position)
  );

  CREATE TABLE settings (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );

  -- One row, incremented by every write to data that a backup holds.
  CREATE TABLE change_counter (change_count INTEGER NOT NULL);
  INSERT INTO change_counter VALUES (0);
  CREATE TRIGGER count_entry_insert AFTER INSERT ON entries
    BEGIN UPDATE change_counter SET change_count = change_count + 1; END;
  CREATE TRIGGER count_entry_update AFTER UPDATE ON entries
    BEGIN UPDATE change_counter SET change_count = change_count + 1; END;
  CREATE TRIGGER count_entry_delete AFTER DELETE ON entries
    BEGIN UPDATE change_counter SET change_count = change_count + 1; END;
  CREATE TRIGGER count_setting_insert AFTER INSERT ON settings
    WHEN new.key IN ('appearance', 'reminders', 'list')
    BEGIN UPDATE change_counter SET change_count = change_count + 1; END;
  CREATE TRIGGER count_setting_update AFTER UPDATE ON settings
    WHEN new.key IN ('appearance', 'reminders', 'list')
      AND json_remove(new.value, '$.scheduledIds') <> json_remove(old.value, '$.scheduledIds')
    BEGIN UPDATE change_counter SET change_count = change_count + 1; END;

  -- The entry dates in the last backup.
  CREATE TABLE backed_up_dates (date TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
  `,
];

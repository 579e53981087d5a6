/** `PRAGMA user_version` counts the applied scripts. Append new ones; never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE device_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE groups (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    budget_amount REAL NOT NULL,
    currency TEXT NOT NULL,
    exchange_date TEXT NOT NULL,
    reveal_style TEXT NOT NULL,
    created_at TEXT NOT NULL,
    expires_at TEXT NOT NULL,
    draw_id TEXT,
    drawn_at TEXT,
    draw_count INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE participants (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    group_id TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    photo_file_name TEXT,
    seen_draw_id TEXT,
    wish_items TEXT NOT NULL DEFAULT '[]',
    wish_draft TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX participants_by_group ON participants (group_id);

  CREATE TABLE exclusions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    group_id TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
    a_id TEXT NOT NULL REFERENCES participants (id) ON DELETE CASCADE,
    b_id TEXT NOT NULL REFERENCES participants (id) ON DELETE CASCADE
  );
  CREATE INDEX exclusions_by_group ON exclusions (group_id);
  CREATE INDEX exclusions_by_a ON exclusions (a_id);
  CREATE INDEX exclusions_by_b ON exclusions (b_id);

  CREATE TABLE assignments (
    id TEXT PRIMARY KEY,
    group_id TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
    giver_id TEXT NOT NULL UNIQUE REFERENCES participants (id) ON DELETE CASCADE,
    receiver_id TEXT NOT NULL UNIQUE REFERENCES participants (id) ON DELETE CASCADE,
    CHECK (giver_id <> receiver_id)
  );
  `,
  `
  CREATE TABLE memberships (
    group_id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0,
    requested_at TEXT NOT NULL,
    delete_at TEXT NOT NULL,
    join_request_ids TEXT NOT NULL DEFAULT '[]',
    last_participant_id TEXT,
    is_redrawn INTEGER NOT NULL DEFAULT 0,
    assignment TEXT,
    wish_items TEXT NOT NULL DEFAULT '[]',
    wish_draft TEXT NOT NULL DEFAULT ''
  );

  CREATE TABLE group_snapshots (
    group_id TEXT PRIMARY KEY REFERENCES memberships (group_id) ON DELETE CASCADE,
    snapshot TEXT NOT NULL
  );

  CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    group_id TEXT NOT NULL REFERENCES memberships (group_id) ON DELETE CASCADE,
    participant_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    payload TEXT,
    error_code TEXT,
    UNIQUE (group_id, participant_id, kind)
  );
  `,
];

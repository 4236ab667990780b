export const createProfileTables = `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    host TEXT NOT NULL,
    port INTEGER NOT NULL CHECK (port BETWEEN 1 AND 65535),
    slide_host TEXT,
    slide_port INTEGER CHECK (slide_port BETWEEN 1 AND 65535),
    slide_username TEXT,
    last_connected_at TEXT,
    created_at TEXT NOT NULL
  );

  -- The value of a secret is in the secret store, under store_key.
  CREATE TABLE secrets (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    store_key TEXT NOT NULL,
    PRIMARY KEY (profile_id, name)
  );

  -- Keys that no row refers to any more and that are still to be deleted from the secret store.
  CREATE TABLE obsolete_secret_keys (store_key TEXT PRIMARY KEY);

  CREATE TRIGGER record_obsolete_secret_key AFTER DELETE ON secrets
  BEGIN
    INSERT INTO obsolete_secret_keys VALUES (OLD.store_key);
  END;

  -- lockout_ends_at is in epoch milliseconds.
  CREATE TABLE lock_attempts (
    profile_id TEXT PRIMARY KEY REFERENCES profiles (id) ON DELETE CASCADE,
    failure_count INTEGER NOT NULL,
    lockout_ends_at INTEGER NOT NULL
  );

  CREATE TABLE settings (name TEXT PRIMARY KEY, json_value TEXT NOT NULL);
`;

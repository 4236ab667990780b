export const createAudioTables = `
  -- An input without a row is visible.
  CREATE TABLE audio_visibility (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    input_name TEXT NOT NULL,
    is_visible INTEGER NOT NULL CHECK (is_visible IN (0, 1)),
    PRIMARY KEY (profile_id, input_name)
  );
`;

/** `steps` is a JSON array. It has no foreign keys, because a step outlives the device that it names. */
export const createCueTables = `
  CREATE TABLE cues (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    steps TEXT NOT NULL CHECK (json_valid(steps)),
    sort_index INTEGER NOT NULL,
    PRIMARY KEY (profile_id, id)
  );
`;

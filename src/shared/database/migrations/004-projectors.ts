export const createProjectorTables = `
  CREATE TABLE projectors (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    host TEXT NOT NULL,
    port INTEGER NOT NULL CHECK (port BETWEEN 1 AND 65535),
    sort_index INTEGER NOT NULL,
    PRIMARY KEY (profile_id, id)
  );
`;

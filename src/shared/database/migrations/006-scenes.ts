export const createSceneTables = `
  -- A scene without a row is visible.
  CREATE TABLE scene_visibility (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    scene_name TEXT NOT NULL,
    is_visible INTEGER NOT NULL CHECK (is_visible IN (0, 1)),
    PRIMARY KEY (profile_id, scene_name)
  );
`;

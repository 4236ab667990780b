export const createCameraTables = `
  CREATE TABLE cameras (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    host TEXT NOT NULL,
    port INTEGER NOT NULL CHECK (port BETWEEN 1 AND 65535),
    address INTEGER NOT NULL CHECK (address BETWEEN 1 AND 7),
    transport TEXT NOT NULL CHECK (transport IN ('sonyUdp', 'rawUdp', 'rawTcp')),
    first_preset_number INTEGER NOT NULL CHECK (first_preset_number IN (0, 1)),
    is_pan_inverted INTEGER NOT NULL,
    is_tilt_inverted INTEGER NOT NULL,
    source_name TEXT,
    pan_speed INTEGER NOT NULL CHECK (pan_speed BETWEEN 1 AND 24),
    sort_order INTEGER NOT NULL,
    PRIMARY KEY (profile_id, id)
  );

  -- The shot itself is in the camera.
  CREATE TABLE camera_presets (
    profile_id TEXT NOT NULL,
    camera_id TEXT NOT NULL,
    slot INTEGER NOT NULL CHECK (slot BETWEEN 1 AND 12),
    label TEXT CHECK (length(label) <= 16),
    stored_at TEXT,
    PRIMARY KEY (profile_id, camera_id, slot),
    FOREIGN KEY (profile_id, camera_id) REFERENCES cameras (profile_id, id) ON DELETE CASCADE
  );

  CREATE TABLE camera_positions (
    profile_id TEXT NOT NULL,
    camera_id TEXT NOT NULL,
    slot INTEGER NOT NULL CHECK (slot BETWEEN 1 AND 5),
    label TEXT CHECK (length(label) <= 16),
    pan INTEGER NOT NULL,
    tilt INTEGER NOT NULL,
    zoom INTEGER NOT NULL,
    encoding TEXT NOT NULL CHECK (encoding IN ('4+4', '5+4', '5+5')),
    saved_at TEXT,
    PRIMARY KEY (profile_id, camera_id, slot),
    FOREIGN KEY (profile_id, camera_id) REFERENCES cameras (profile_id, id) ON DELETE CASCADE
  );
`;

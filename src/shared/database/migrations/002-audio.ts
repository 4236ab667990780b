export const createAudioTables = "SELECT 1";

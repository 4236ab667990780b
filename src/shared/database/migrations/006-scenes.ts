export const createSceneTables = "SELECT 1";

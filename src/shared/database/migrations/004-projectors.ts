export const createProjectorTables = "SELECT 1";

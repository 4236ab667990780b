export const createCueTables = "SELECT 1";

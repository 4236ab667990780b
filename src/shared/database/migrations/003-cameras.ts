export const createCameraTables = "SELECT 1";

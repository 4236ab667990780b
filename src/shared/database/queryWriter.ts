import type { QueryClient, QueryKey } from "@tanstack/react-query";
import type { Database } from "./database";

/**
 * Returns a `transact` that re-reads `queryKey` afterwards. It does so after a failure too, which reverts a
 * value that was shown ahead of the write.
 */
export function createQueryWriter(
  { database, queryClient }: { database: Database; queryClient: QueryClient },
  queryKey: QueryKey,
): Database["transact"] {
  return async (write) => {
    try {
      return await database.transact(write);
    } finally {
      await queryClient.invalidateQueries({ queryKey });
    }
  };
}

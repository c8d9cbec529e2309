import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useRuntime } from "@/contexts/RuntimeContext";
import type { DatabaseTask } from "@/database/connection";

/**
 * Reads from the database, and again after every commit. `queryKey` must hold every value that
 * `read` uses. A screen without focus postpones the reload until it has focus again, so that an
 * answer does not reload the screens below Study.
 */
export function useDatabaseQuery<Data>(
  queryKey: unknown[],
  read: DatabaseTask<Data>
): UseQueryResult<Data> {
  const { database } = useRuntime();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => database.read(read),
    enabled: (query) => isFocused || query.state.data === undefined,
    placeholderData: keepPreviousData,
  });
}

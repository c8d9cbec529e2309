import { useRuntime } from "@/contexts/RuntimeContext";
import type { DatabaseTask } from "@/database/connection";

import { useDialogs } from "./useDialogs";

/** Returns a function that runs a transaction. On failure it shows an alert and resolves to false. */
export function useDatabaseWrite(): (task: DatabaseTask<unknown>) => Promise<boolean> {
  const { database } = useRuntime();
  const { showSaveError } = useDialogs();
  return async (task) => {
    try {
      await database.write(task);
      return true;
    } catch (error) {
      showSaveError(error);
      return false;
    }
  };
}

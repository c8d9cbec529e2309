import pLimit from "p-limit";
import { useEffect, useEffectEvent, useState } from "react";

import { useRuntime } from "@/contexts/RuntimeContext";
import { useServices } from "@/contexts/ServicesContext";
import { getRecordingCounts } from "@/database/recordings";
import { processPendingDeletions, deleteUnreferencedFiles } from "@/stores/recordingSync";

import { useAiAvailability } from "./useAiAvailability";
import { useDatabaseQuery } from "./useDatabaseQuery";

/**
 * Deletes the local copies and the uploads of deleted recordings: on start, when their counts
 * change, on reconnecting and on each return to the foreground. Mount it once.
 */
export function useRecordingCleanup(): void {
  const { api, clock, recordingFiles } = useServices();
  const { database } = useRuntime();
  const isAvailable = useAiAvailability() === "available";
  const { data: counts } = useDatabaseQuery(["recordingCounts"], getRecordingCounts);
  const [enqueue] = useState(() => pLimit(1));

  const runCleanup = useEffectEvent(() => {
    if (!counts) {
      return;
    }
    enqueue(() => deleteUnreferencedFiles(database, recordingFiles)).catch(logFailure);
    if (api && isAvailable && counts.pendingCount > 0) {
      enqueue(() => processPendingDeletions(database, api)).catch(logFailure);
    }
  });

  useEffect(() => runCleanup(), [counts, isAvailable]);
  useEffect(() => clock.subscribe(runCleanup), [clock]);
}

function logFailure(error: unknown) {
  console.warn("Recording cleanup failed", error);
}

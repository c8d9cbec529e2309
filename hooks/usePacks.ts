import { useState } from "react";

import { loadPacksOverview } from "@/database/overview";
import { setPackActive } from "@/database/packs";
import type { Pack } from "@/domain/pack";
import type { Level } from "@/domain/word";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDatabaseWrite } from "./useDatabaseWrite";

export function usePacks() {
  const packsQuery = useDatabaseQuery(["packs"], loadPacksOverview);
  const writeDatabase = useDatabaseWrite();
  // A native switch springs back unless its value changes in the same event as the tap.
  const [toggledValues, setToggledValues] = useState<Partial<Record<Level, boolean>>>({});

  async function togglePack(packId: Level, active: boolean) {
    setToggledValues((values) => ({ ...values, [packId]: active }));
    if (!(await writeDatabase((connection) => setPackActive(connection, packId, active)))) {
      setToggledValues((values) => ({ ...values, [packId]: undefined }));
    }
  }

  return {
    packsQuery,
    togglePack,
    isPackActive: (pack: Pack) => toggledValues[pack.id] ?? pack.active,
  };
}

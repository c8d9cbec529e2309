import { normalizeInput } from "./wordInput";

/** Folds case and diacritics. "ı" has no decomposition, so it is mapped explicitly. */
export function normalizeSearchText(text: string): string {
  return normalizeInput(text)
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(/ı/g, "i");
}

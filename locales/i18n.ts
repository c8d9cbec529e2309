// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import type { Preferences } from "@/domain/preferences";

import { en } from "./en";
import { tr } from "./tr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, tr: { translation: tr } },
  lng: "en",
  initAsync: false,
  // React Native renders text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

/** Any device language other than Turkish gets English. */
export function applyLanguage(setting: Preferences["language"], deviceLanguage: string): void {
  const systemLanguage = deviceLanguage === "tr" ? "tr" : "en";
  const language = setting === "system" ? systemLanguage : setting;
  if (language !== i18next.language) {
    void i18next.changeLanguage(language);
  }
}

import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { DevOptions } from "@/dev/devStore";

export type ShotContext = {
  page: Page;
  /** Translates into the language that is being captured. */
  t: TFunction;
  /** Taps the first control whose label starts with `label`. The default role is `button`. */
  tap: (label: string, role?: "button" | "checkbox" | "switch" | "tab") => Promise<void>;
  enterText: (label: string, text: string) => Promise<void>;
};

/** One state of one screen. */
export type Shot = {
  name: string;
  route: string;
  /** The default scenario is `demo`. */
  options?: Partial<DevOptions>;
  prepare?: (context: ShotContext) => Promise<void>;
  /** Scrolls this text to the top of its scroll view before each capture. */
  scrollTo?: (t: TFunction) => string;
};

import { DEMO_WORD_ID } from "@/dev/sampleWords";

import type { Shot, ShotContext } from "./shot";

const OWN_WORD_ROUTE = `/word/${DEMO_WORD_ID}`;
const FRESH_INSTALL = { scenario: "freshInstall" } as const;
const LONGEST_CONTENT = { scenario: "longestContent" } as const;

function revealCard({ t, tap }: ShotContext) {
  return tap(t("study.reveal"));
}

async function answerCard(context: ShotContext, result: "knew" | "forgot") {
  await revealCard(context);
  await context.tap(context.t(`common.results.${result}`));
}

async function chooseLevels({ t, tap }: ShotContext) {
  await tap(t("onboarding.start"));
  await tap("B1", "checkbox");
  await tap("B2", "checkbox");
}

async function openReminderStep(context: ShotContext) {
  await chooseLevels(context);
  await context.tap(context.t("onboarding.continue"));
}

function createSearchShot(name: string, query: string): Shot {
  return {
    name,
    route: "/words",
    prepare: ({ t, enterText }) => enterText(t("words.search"), query),
  };
}

const ONBOARDING_SHOTS: Shot[] = [
  { name: "onboarding-welcome", route: "/", options: FRESH_INSTALL },
  { name: "onboarding-levels", route: "/", options: FRESH_INSTALL, prepare: chooseLevels },
  { name: "onboarding-reminder", route: "/", options: FRESH_INSTALL, prepare: openReminderStep },
  {
    name: "onboarding-reminder-denied",
    route: "/",
    options: { ...FRESH_INSTALL, deniesPermissions: true },
    async prepare(context) {
      await openReminderStep(context);
      await context.tap(context.t("onboarding.remindMe"));
    },
  },
];

const HOME_SHOTS: Shot[] = [
  ...(
    [
      "demo",
      "noPacks",
      "beginner",
      "doneToday",
      "freezePending",
      "streakLost",
      "allStarted",
      "overdue",
      "fiveDigits",
    ] as const
  ).map((scenario) => ({ name: `home-${scenario}`, route: "/", options: { scenario } })),
  {
    name: "home-no-active-pack",
    route: "/",
    options: LONGEST_CONTENT,
    scrollTo: (t) => t("home.noActivePack"),
  },
  {
    name: "home-session-left",
    route: "/study",
    async prepare(context) {
      await answerCard(context, "knew");
      await context.tap(context.t("study.close"));
    },
  },
  { name: "packs", route: "/packs" },
  { name: "packs-credit", route: "/packs", scrollTo: (t) => t("packs.deactivation") },
];

const STUDY_SHOTS: Shot[] = [
  { name: "study-front", route: "/study", options: { scenario: "beginner" } },
  {
    name: "study-back-new",
    route: "/study",
    options: { scenario: "beginner" },
    prepare: revealCard,
  },
  {
    name: "study-back",
    route: "/study",
    async prepare(context) {
      for (let count = 0; count < 6; count += 1) {
        await answerCard(context, "knew");
      }
      await revealCard(context);
    },
  },
  {
    name: "study-swipe",
    route: "/study",
    async prepare(context) {
      await revealCard(context);
      await context.page.mouse.move(100, 540);
      await context.page.mouse.down();
      await context.page.mouse.move(220, 540, { steps: 8 });
    },
  },
  { name: "study-longest-front", route: "/study", options: LONGEST_CONTENT },
  { name: "study-longest-back", route: "/study", options: LONGEST_CONTENT, prepare: revealCard },
  {
    name: "study-disk-full",
    route: "/study",
    options: { storageFault: "diskFull" },
    prepare: (context) => answerCard(context, "knew"),
  },
  { name: "study-empty", route: "/study", options: { scenario: "noPacks" } },
  {
    name: "study-summary",
    route: "/study?mode=mostForgotten",
    async prepare(context) {
      await answerCard(context, "forgot");
      await answerCard(context, "forgot");
      while (await context.page.getByLabel(context.t("study.reveal")).isVisible()) {
        await answerCard(context, "knew");
      }
    },
  },
];

const STATS_SHOTS: Shot[] = [
  ...(["demo", "beginner", "firstDay", "overdue", "fiveDigits"] as const).map((scenario) => ({
    name: `stats-${scenario}`,
    route: "/stats",
    options: { scenario },
  })),
  {
    name: "stats-week",
    route: "/stats",
    options: { scenario: "doneToday" },
    prepare: ({ t, tap }) => tap(`${t("stats.week.today")}:`),
    scrollTo: (t) => t("stats.week.title"),
  },
  {
    name: "stats-week-fiveDigits",
    route: "/stats",
    options: { scenario: "fiveDigits" },
    scrollTo: (t) => t("stats.week.title"),
  },
  { name: "stats-forgotten", route: "/stats", scrollTo: (t) => t("stats.forgotten.title") },
  { name: "stats-calendar", route: "/stats", scrollTo: (t) => t("stats.forecast.title") },
];

const WORD_SHOTS: Shot[] = [
  { name: "words", route: "/words" },
  { name: "words-empty", route: "/words", options: { scenario: "noPacks" } },
  {
    name: "words-no-own",
    route: "/words",
    options: { scenario: "beginner" },
    prepare: ({ t, tap }) => tap(t("words.filters.own")),
  },
  { name: "words-longest", route: "/words", options: LONGEST_CONTENT },
  createSearchShot("words-search", "GÜVEN"),
  createSearchShot("words-inactive-match", "borrow"),
  createSearchShot("words-no-match", "serendipity"),
  {
    name: "words-filter",
    route: "/words",
    async prepare({ t, tap }) {
      await tap(t("words.filters.box"));
      await tap(t("common.box", { box: 2 }), "checkbox");
    },
  },
  { name: "word-detail", route: "/words", prepare: ({ tap }) => tap("according to") },
  {
    name: "word-history",
    route: "/words",
    async prepare({ t, tap }) {
      await tap("according to");
      await tap(t("word.history"));
    },
    scrollTo: (t) => t("word.synonyms"),
  },
  { name: "word-own", route: OWN_WORD_ROUTE, scrollTo: (t) => t("word.synonyms") },
  { name: "word-longest", route: OWN_WORD_ROUTE, options: LONGEST_CONTENT },
  { name: "word-missing", route: "/word/missing" },
  { name: "form-add", route: "/word/new" },
  { name: "form-offline", route: "/word/new", options: { isOffline: true } },
  { name: "form-edit", route: `${OWN_WORD_ROUTE}/edit`, scrollTo: (t) => t("form.optional") },
  {
    name: "form-errors",
    route: "/word/new",
    async prepare({ t, tap, enterText }) {
      await enterText(t("form.fields.english"), "İsland");
      await tap(t("form.save"));
    },
  },
  { name: "form-homonym", route: "/word/new?english=abandon" },
];

const SETTINGS_SHOTS: Shot[] = [
  {
    name: "settings",
    route: "/settings",
    prepare: ({ t, tap }) => tap(t("reminder.toggle"), "switch"),
  },
  {
    name: "settings-denied",
    route: "/settings",
    options: { deniesPermissions: true },
    prepare: ({ t, tap }) => tap(t("reminder.toggle"), "switch"),
  },
  { name: "settings-data", route: "/settings", scrollTo: (t) => t("backup.export") },
  ...["method", "privacy", "credits"].map((page) => ({
    name: `about-${page}`,
    route: `/about/${page}`,
  })),
  { name: "error-startup", route: "/", options: { storageFault: "openFails" } },
  { name: "error-not-found", route: "/nowhere" },
];

export const OFFLINE_SHOTS = [
  ...ONBOARDING_SHOTS,
  ...HOME_SHOTS,
  ...STUDY_SHOTS,
  ...STATS_SHOTS,
  ...WORD_SHOTS,
  ...SETTINGS_SHOTS,
];

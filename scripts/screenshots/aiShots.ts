import type { DevOptions } from "@/dev/devStore";
import { DEMO_WORD_ID, LONGEST_WORD } from "@/dev/sampleWords";
import { MAX_CHAT_TEXT_LENGTH } from "@/domain/chat";
import { SENTENCE_LIMITS } from "@/domain/sentenceCheck";

import type { Shot, ShotContext } from "./shot";

type Options = Partial<DevOptions>;

const RECORDING_DURATION_MS = 1500;
const UNCONFIGURED: Options = { apiMode: "unconfigured" };
const LONGEST_CONTENT: Options = { scenario: "longestContent" };

const UNAVAILABLE_STATES: Record<string, Options> = {
  offline: { isOffline: true },
  unconfigured: UNCONFIGURED,
};

/** What a screen shows after its request has started. */
const REQUEST_STATES: Record<string, Options> = {
  loading: { apiMode: "delay" },
  failed: { apiMode: "refuse" },
  "rate-limited": { apiMode: "rateLimit" },
};

/** Returns one shot for each of `states`, named `<shot.name>-<state>`. */
function createStateShots(shot: Shot, states: Record<string, Options>): Shot[] {
  return Object.entries(states).map(([state, options]) => ({
    ...shot,
    name: `${shot.name}-${state}`,
    options,
  }));
}

function createLongText(length: number): string {
  return `${LONGEST_WORD.example} `.repeat(3).slice(0, length);
}

async function fillWord({ t, tap, enterText }: ShotContext) {
  await enterText(t("form.fields.english"), "ambiguous");
  await tap(t("form.fill"));
}

async function sendMessage({ t, tap, enterText }: ShotContext, text = "A black tea, please.") {
  await enterText(t("chat.placeholder"), text);
  await tap(t("chat.send"));
}

async function exchangeMessage(context: ShotContext, text?: string) {
  await sendMessage(context, text);
  await context.page.getByLabel(context.t("chat.typing")).waitFor({ state: "detached" });
}

/** The messages use words that the demo learner has learned. */
async function holdConversation(context: ShotContext) {
  await exchangeMessage(context, "Could you recommend something sweet? I like mild flavors.");
  await exchangeMessage(context, "A small one, please.");
}

async function checkSentence(context: ShotContext, sentence = "She don't look after her plants.") {
  await context.enterText(context.t("sentenceCheck.field"), sentence);
  await context.tap(context.t("sentenceCheck.submit"));
}

function startRecording({ t, tap }: ShotContext) {
  return tap(t("recording.record"));
}

async function recordWord(context: ShotContext) {
  await startRecording(context);
  await context.page.waitForTimeout(RECORDING_DURATION_MS);
  await context.tap(context.t("recording.stop"));
}

async function saveRecording(context: ShotContext) {
  await recordWord(context);
  await context.page
    .getByRole("button", { name: context.t("recording.save"), exact: true })
    .click();
}

const FILL: Shot = { name: "ai-fill", route: "/word/new", prepare: fillWord };
const FILL_SHOTS: Shot[] = [
  FILL,
  ...createStateShots(FILL, REQUEST_STATES),
  ...createStateShots({ ...FILL, prepare: undefined }, { unconfigured: UNCONFIGURED }),
];

const SCENES: Shot = { name: "chat-scenes", route: "/chat" };
const CONVERSATION: Shot = { name: "chat-conversation", route: "/conversation/cafe" };
const CHAT_SHOTS: Shot[] = [
  SCENES,
  ...createStateShots(SCENES, UNAVAILABLE_STATES),
  ...createStateShots(
    {
      ...SCENES,
      async prepare(context) {
        await context.tap(context.t("chat.scenes.cafe.title"));
        await exchangeMessage(context);
        await context.tap(context.t("common.back"));
      },
    },
    { started: {}, limit: { apiMode: "limit" } }
  ),
  { ...CONVERSATION, prepare: holdConversation },
  ...createStateShots(CONVERSATION, { empty: { scenario: "beginner" }, ...UNAVAILABLE_STATES }),
  ...createStateShots(
    { ...CONVERSATION, prepare: sendMessage },
    { ...REQUEST_STATES, limit: { apiMode: "limit" } }
  ),
  {
    name: "chat-conversation-longest",
    route: "/conversation/exam",
    async prepare(context) {
      const text = createLongText(MAX_CHAT_TEXT_LENGTH);
      await exchangeMessage(context, text);
      await context.enterText(context.t("chat.placeholder"), text);
    },
  },
];

const CHECK: Shot = { name: "sentence-check", route: `/word/${DEMO_WORD_ID}/check` };
const CHECK_SHOTS: Shot[] = [
  { ...CHECK, prepare: checkSentence },
  ...createStateShots(CHECK, { empty: {}, ...UNAVAILABLE_STATES }),
  ...createStateShots({ ...CHECK, prepare: checkSentence }, REQUEST_STATES),
  {
    ...CHECK,
    name: "sentence-check-invalid",
    prepare: (context) => checkSentence(context, "I water the plants."),
  },
  {
    ...CHECK,
    name: "sentence-check-history",
    async prepare(context) {
      await checkSentence(context, "Can you look after a elderly cat?");
      await context.page.getByText(context.t("sentenceCheck.verdicts.minorIssues")).waitFor();
      await checkSentence(context, "He looked after his sister.");
    },
    scrollTo: (t) => t("sentenceCheck.verdicts.correct"),
  },
  {
    ...CHECK,
    name: "sentence-check-longest",
    options: LONGEST_CONTENT,
    prepare: (context) => checkSentence(context, createLongText(SENTENCE_LIMITS.maxLength)),
  },
];

const RECORDING: Shot = { name: "recording", route: `/word/${DEMO_WORD_ID}/record` };
const RECORDING_SHOTS: Shot[] = [
  ...createStateShots(RECORDING, { empty: {} }),
  ...createStateShots(
    { ...RECORDING, prepare: startRecording },
    { running: {}, denied: { deniesPermissions: true } }
  ),
  ...createStateShots(
    { ...RECORDING, prepare: recordWord },
    { unsaved: {}, longest: LONGEST_CONTENT, ...UNAVAILABLE_STATES }
  ),
  ...createStateShots({ ...RECORDING, prepare: saveRecording }, { saved: {}, ...REQUEST_STATES }),
];

export const AI_SHOTS: Shot[] = [...FILL_SHOTS, ...CHAT_SHOTS, ...CHECK_SHOTS, ...RECORDING_SHOTS];

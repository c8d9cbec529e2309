import OpenAI from "openai";

import { chatReplySchema, type ChatRequest } from "@/api/chat";
import { type CheckRequest, checkResponseSchema } from "@/api/check";
import { type FillRequest, fillResponseSchema } from "@/api/fill";

import type { ModelConfig } from "../config";
import { createOutputFormat, type OutputFormat } from "./outputFormat";
import { buildChatPrompt, CHECK_PROMPT, FILL_PROMPT } from "./prompts";

const FILL_FORMAT = createOutputFormat("word_entry", fillResponseSchema);
const CHECK_FORMAT = createOutputFormat("sentence_check", checkResponseSchema);
const CHAT_FORMAT = createOutputFormat("chat_reply", chatReplySchema.pick({ reply: true }));

/** The install id is never sent to the model. */
type ModelInput<Request> = Omit<Request, "installId">;

/** Each method makes one call, and rejects when it fails, is aborted or returns invalid output. */
export function createModelClient(config: ModelConfig) {
  const openai = new OpenAI({
    baseURL: config.MODEL_BASE_URL,
    apiKey: config.MODEL_API_KEY,
    // A retry would outlast the app's timeout and bypass DAILY_MODEL_CALL_LIMIT.
    maxRetries: 0,
    // Otherwise OPENAI_LOG=debug would print learner text.
    logLevel: "off",
  });

  async function generateOutput<Output>(
    prompt: string,
    learnerData: object,
    { schema, responseFormat }: OutputFormat<Output>,
    signal: AbortSignal
  ): Promise<Output> {
    const completion = await openai.chat.completions.create(
      {
        model: config.MODEL_NAME,
        max_completion_tokens: config.MODEL_MAX_OUTPUT_TOKENS,
        response_format: responseFormat,
        messages: [
          { role: "system", content: prompt },
          { role: "user", content: JSON.stringify(learnerData) },
        ],
      },
      { signal }
    );
    return schema.parse(JSON.parse(completion.choices[0]?.message.content ?? "null"));
  }

  return {
    fillWord({ word }: ModelInput<FillRequest>, signal: AbortSignal) {
      return generateOutput(FILL_PROMPT, { word }, FILL_FORMAT, signal);
    },
    checkSentence({ word, sentence }: ModelInput<CheckRequest>, signal: AbortSignal) {
      return generateOutput(CHECK_PROMPT, { word, sentence }, CHECK_FORMAT, signal);
    },
    continueChat(
      { scene, level, knownWords, history = [], text }: ModelInput<ChatRequest>,
      signal: AbortSignal
    ) {
      // The client supplies `history`, so its turns are data too and never get the assistant role.
      const learnerData = { knownWords, history, text };
      return generateOutput(buildChatPrompt(scene, level), learnerData, CHAT_FORMAT, signal);
    },
  };
}

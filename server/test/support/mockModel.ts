import Fastify, { type FastifyReply } from "fastify";
import type { ChatCompletionCreateParams } from "openai/resources";
import type { ResponseFormatJSONSchema } from "openai/resources/shared";

export type ModelRequest = ChatCompletionCreateParams & {
  response_format: ResponseFormatJSONSchema;
};

export type ModelResponder = (request: ModelRequest, reply: FastifyReply) => unknown;

/** Valid output for each response format that the relay requests. */
export const MODEL_OUTPUTS: Record<string, object> = {
  word_entry: {
    turkish: "belirsiz",
    synonyms: ["unclear"],
    antonyms: ["clear"],
    example: "The ending is ambiguous.",
    exampleTurkish: "Sonu belirsiz.",
    partOfSpeech: "adjective",
  },
  sentence_check: {
    verdict: "incorrect",
    corrected: "He lent me his pen.",
    explanation: "Ödünç vermek için “lend” kullanılır.",
  },
  chat_reply: { reply: "Of course. Would you like milk with that?" },
};

export function createCompletion(content: string | null) {
  return {
    object: "chat.completion",
    choices: [{ index: 0, finish_reason: "stop", message: { role: "assistant", content } }],
  };
}

export function respondWithValidOutput(request: ModelRequest) {
  return createCompletion(JSON.stringify(MODEL_OUTPUTS[request.response_format.json_schema.name]));
}

/** Serves the chat completions endpoint of the OpenAI API on loopback. */
export async function startMockModel() {
  const app = Fastify({ forceCloseConnections: true });
  let respond: ModelResponder = respondWithValidOutput;
  app.post<{ Body: ModelRequest }>("/v1/chat/completions", async (request, reply) =>
    respond(request.body, reply)
  );
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });

  function setResponder(responder: ModelResponder): void {
    respond = responder;
  }

  return {
    settings: {
      MODEL_BASE_URL: `${origin}/v1`,
      MODEL_API_KEY: "mock-api-key",
      MODEL_NAME: "mock-model",
    },
    setResponder,
    /** Returns a list that receives each later request. */
    recordRequests(): ModelRequest[] {
      const requests: ModelRequest[] = [];
      const respondAsBefore = respond;
      setResponder((request, reply) => {
        requests.push(request);
        return respondAsBefore(request, reply);
      });
      return requests;
    },
    /** Holds the next request. Resolves, once it has arrived, to a function that answers it. */
    holdNextRequest(): Promise<() => void> {
      return new Promise((resolveArrival) => {
        setResponder((request) => {
          setResponder(respondWithValidOutput);
          return new Promise((answer) =>
            resolveArrival(() => answer(respondWithValidOutput(request)))
          );
        });
      });
    },
    close: () => app.close(),
  };
}

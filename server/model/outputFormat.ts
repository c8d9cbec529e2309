import type { ResponseFormatJSONSchema } from "openai/resources/shared";
import { z } from "zod";

// Vendors support different subsets of JSON Schema and reject the rest. The prompts state these
// constraints instead, and the zod schema enforces them on the output.
const OMITTED_KEYWORDS = ["default", "maxItems", "maxLength", "minLength", "pattern"];

export interface OutputFormat<Output> {
  schema: z.ZodType<Output>;
  responseFormat: ResponseFormatJSONSchema;
}

export function createOutputFormat<Output>(
  name: string,
  schema: z.ZodType<Output>
): OutputFormat<Output> {
  const jsonSchema = z.toJSONSchema(schema, {
    target: "draft-7",
    override(context) {
      for (const keyword of OMITTED_KEYWORDS) {
        delete context.jsonSchema[keyword];
      }
    },
  });
  return {
    schema,
    responseFormat: {
      type: "json_schema",
      json_schema: { name, strict: true, schema: jsonSchema },
    },
  };
}

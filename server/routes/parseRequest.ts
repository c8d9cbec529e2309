import { z } from "zod";

import { HttpError } from "../httpError";

/** Throws a 400 that names the invalid fields of `value`. */
export function parseRequest<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new HttpError(400, z.prettifyError(result.error));
  }
  return result.data;
}

import { isIPv4 } from "node:net";

import { z } from "zod";

import { REQUEST_TIMEOUT_MS } from "@/api/common";

const httpUrlSchema = z.url({ protocol: /^https?$/ });

function createCountSchema(defaultCount: number) {
  return z.coerce.number().pipe(z.int32().positive()).default(defaultCount);
}

function isLoopbackHost(host: string): boolean {
  return isIPv4(host) ? host.startsWith("127.") : host === "localhost" || host === "::1";
}

export const modelConfigSchema = z.object({
  MODEL_BASE_URL: httpUrlSchema,
  MODEL_API_KEY: z.string(),
  MODEL_NAME: z.string(),
  MODEL_TIMEOUT_MS: createCountSchema(12_000).pipe(z.number().lt(REQUEST_TIMEOUT_MS)),
  MODEL_MAX_OUTPUT_TOKENS: createCountSchema(600),
});
export type ModelConfig = z.infer<typeof modelConfigSchema>;

const serverSettingsSchema = modelConfigSchema.extend({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "expected a postgres:// URL"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, "")).optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          "expected an IP address or CIDR range"
        )
      )
    )
    .optional(),
  DAILY_FILL_LIMIT: createCountSchema(100),
  DAILY_CHECK_LIMIT: createCountSchema(100),
  DAILY_UPLOAD_LIMIT: createCountSchema(20),
  DAILY_MODEL_CALL_LIMIT: createCountSchema(20_000),
  ADDRESS_REQUESTS_PER_MINUTE: createCountSchema(300),
  ADDRESS_UPLOADS_PER_HOUR: createCountSchema(100),
  MEDIA_STORAGE_LIMIT_MB: createCountSchema(1024),
});

// Without PUBLIC_URL, recording URLs use the listening address, which a remote app rejects.
export const serverConfigSchema = serverSettingsSchema.refine(
  ({ PUBLIC_URL, TRUSTED_PROXIES, HOST }) =>
    PUBLIC_URL !== undefined || (TRUSTED_PROXIES === undefined && isLoopbackHost(HOST)),
  {
    path: ["PUBLIC_URL"],
    error: "required when TRUSTED_PROXIES is set or HOST is not a loopback address",
  }
);
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Throws an error that names every missing or invalid setting, without its value. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv
): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ code, path, message }) => {
    const name = String(path[0]);
    if (name in settings) {
      return `${name} is invalid: ${message}`;
    }
    return code === "custom" ? `${name} is missing: ${message}` : `${name} is missing`;
  });
  throw new Error(problems.join("\n"));
}

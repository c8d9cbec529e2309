import type { FastifyBaseLogger } from "fastify";
import type { Pool } from "pg";

import { DAILY_CHAT_LIMIT } from "@/domain/chat";
import { addLocalDays, type LocalDate } from "@/domain/localDate";

import type { ServerConfig } from "./config";
import {
  decrementInstallCounter,
  deleteCountersBefore,
  incrementCounters,
  type InstallCounter,
} from "./database/counters";
import { HttpError } from "./httpError";
import { describeError } from "./logging";
import { clampLocalDate, toServerDate } from "./serverDate";

// A request can still count against yesterday. The second day allows for clock skew between instances.
const COUNTER_RETENTION_DAYS = 2;

export class InstallQuotaError extends HttpError {
  constructor(feature: InstallCounter["feature"]) {
    super(429, `This install has reached its daily ${feature} limit`);
  }
}

interface QuotaRequest extends Omit<InstallCounter, "date"> {
  localDate?: LocalDate;
}

interface QuotaOptions {
  pool: Pool;
  config: ServerConfig;
  log: FastifyBaseLogger;
  getTime: () => Date;
}

export function createQuotas({ pool, config, log, getTime }: QuotaOptions) {
  const installLimits = {
    fill: config.DAILY_FILL_LIMIT,
    check: config.DAILY_CHECK_LIMIT,
    chat: DAILY_CHAT_LIMIT,
    upload: config.DAILY_UPLOAD_LIMIT,
  };

  /**
   * Consumes one of the install's daily uses, runs `task`, and refunds the use if it rejects. The
   * model call counter is never refunded, because a vendor also bills abandoned calls.
   */
  async function runWithQuota<Result>(
    { installId, feature, localDate }: QuotaRequest,
    task: (remainingCount: number) => Promise<Result>
  ): Promise<Result> {
    const serverDate = toServerDate(getTime());
    const counter = { installId, feature, date: clampLocalDate(localDate, serverDate) };
    const installLimit = installLimits[feature];
    const modelCallLimit = config.DAILY_MODEL_CALL_LIMIT;
    const usage = await incrementCounters(pool, counter, {
      installLimit,
      modelCallLimit,
      serverDate,
    });
    if (usage === null) {
      throw new InstallQuotaError(feature);
    }
    try {
      if (usage.isModelCallLimitReached) {
        throw new HttpError(429, "The server has reached DAILY_MODEL_CALL_LIMIT");
      }
      return await task(installLimit - usage.usedCount);
    } catch (taskError) {
      await decrementInstallCounter(pool, counter).catch((error: unknown) =>
        log.error({ error: describeError(error) }, "Refund failed")
      );
      throw taskError;
    }
  }

  async function deleteExpiredCounters(): Promise<void> {
    const oldestDate = addLocalDays(toServerDate(getTime()), -COUNTER_RETENTION_DAYS);
    await deleteCountersBefore(pool, oldestDate).catch((error: unknown) =>
      log.error({ error: describeError(error) }, "Deleting expired counters failed")
    );
  }

  return { runWithQuota, deleteExpiredCounters };
}
export type Quotas = ReturnType<typeof createQuotas>;

import type { FastifyInstance, FastifyReply } from "fastify";
import type { Pool } from "pg";
import { z } from "zod";

import { API_PATHS, installIdSchema } from "@/api/common";
import {
  INSTALL_ID_HEADER,
  MAX_RECORDING_BYTES,
  mediaIdSchema,
  RECORDING_CONTENT_TYPE,
  type UploadResponse,
} from "@/api/media";

import { isAacInMp4 } from "../audioFormat";
import type { ServerConfig } from "../config";
import { deleteRecording, findRecording, insertRecording } from "../database/recordings";
import { ClientDisconnectedError, HttpError } from "../httpError";
import type { Quotas } from "../quotas";
import { sendNotFound } from "./notFound";
import { parseRequest } from "./parseRequest";

const BYTES_PER_MB = 1024 * 1024;
const RECORDING_ROUTE = `${API_PATHS.media}/:id`;

const uploadHeadersSchema = z.object({ [INSTALL_ID_HEADER]: installIdSchema });
const recordingParamsSchema = z.object({ id: mediaIdSchema });

interface MediaRouteOptions {
  config: ServerConfig;
  pool: Pool;
  quotas: Quotas;
}

export async function registerMediaRoutes(
  app: FastifyInstance,
  { config, pool, quotas }: MediaRouteOptions
) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(RECORDING_CONTENT_TYPE, { parseAs: "buffer" }, (_request, body, done) =>
    done(null, body)
  );

  async function storeRecording(audio: Buffer, reply: FastifyReply): Promise<string> {
    const id = await insertRecording(pool, audio, config.MEDIA_STORAGE_LIMIT_MB * BYTES_PER_MB);
    if (id === null) {
      throw new HttpError(429, "The server has reached MEDIA_STORAGE_LIMIT_MB");
    }
    // Only the response carries the id, so without it no client could delete the row.
    if (reply.raw.destroyed) {
      await deleteRecording(pool, id);
      throw new ClientDisconnectedError();
    }
    return id;
  }

  const uploadOptions = {
    bodyLimit: MAX_RECORDING_BYTES,
    config: { rateLimit: { max: config.ADDRESS_UPLOADS_PER_HOUR, timeWindow: "1 hour" } },
  };
  app.post(API_PATHS.media, uploadOptions, async (request, reply) => {
    const installId = parseRequest(uploadHeadersSchema, request.headers)[INSTALL_ID_HEADER];
    const audio = request.body;
    if (!Buffer.isBuffer(audio) || !(await isAacInMp4(audio))) {
      throw new HttpError(415, "The body must be AAC audio in an MP4 container");
    }
    // The Host header is chosen by the client, so it never goes into the URL.
    const baseUrl = config.PUBLIC_URL ?? app.listeningOrigin;
    const id = await quotas.runWithQuota({ installId, feature: "upload" }, () =>
      storeRecording(audio, reply)
    );
    const response: UploadResponse = { url: `${baseUrl}${API_PATHS.media}/${id}` };
    return reply.code(201).send(response);
  });

  app.get(RECORDING_ROUTE, async (request, reply) => {
    const audio = await findRecording(pool, parseRequest(recordingParamsSchema, request.params).id);
    if (audio === null) {
      return sendNotFound(reply);
    }
    return reply
      .type(RECORDING_CONTENT_TYPE)
      .headers({ "cache-control": "no-store", "x-content-type-options": "nosniff" })
      .send(audio);
  });

  app.delete(RECORDING_ROUTE, async (request, reply) => {
    const isDeleted = await deleteRecording(
      pool,
      parseRequest(recordingParamsSchema, request.params).id
    );
    return isDeleted ? reply.code(204).send() : sendNotFound(reply);
  });
}

import { z } from "zod";

import { recordingSchema } from "@/domain/recording";

export const MAX_RECORDING_BYTES = 512 * 1024;
export const RECORDING_CONTENT_TYPE = "audio/mp4";

/** The body of an upload is the recording itself, so the install id travels in a header. */
export const INSTALL_ID_HEADER = "x-install-id";

export const mediaIdSchema = z.uuid();

export const uploadResponseSchema = recordingSchema.pick({ url: true });
export type UploadResponse = z.infer<typeof uploadResponseSchema>;

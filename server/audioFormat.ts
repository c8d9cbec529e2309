import { parseBuffer } from "music-metadata";

import { RECORDING_CONTENT_TYPE } from "@/api/media";

/**
 * Whether `bytes` is an MP4 file with AAC audio and no video. The brand is ignored, because iOS
 * writes "M4A " and Android writes "mp42".
 */
export async function isAacInMp4(bytes: Uint8Array): Promise<boolean> {
  try {
    const { format } = await parseBuffer(bytes, RECORDING_CONTENT_TYPE, { skipCovers: true });
    return format.codec === "MPEG-4/AAC" && !format.hasVideo;
  } catch {
    return false;
  }
}

import { FileOffer, UPLOAD_TOKEN_HEADER } from '@grief/shared/contract/files';
import { createORPCErrorFromJson, isORPCErrorJson } from '@orpc/client';
import type { Bytes } from '../../device/abilities/photos';
import type { Device } from '../../device/types';
import { checked } from '../api';
import type { Session } from '../session';

/** How long an upload may make no progress before it counts as failed. */
const STALL_MS = 60_000;

export type FileLabel = Omit<FileOffer, 'size'>;

/** Asks for a token and sends the bytes. A file that has already arrived is not sent again. `stop` cuts it off. */
export async function sendFile(
  device: Device,
  session: Session,
  file: FileLabel,
  bytes: Bytes,
  onProgress: (done: number) => void,
  stop: AbortController,
): Promise<void> {
  const { signal } = stop;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function progress(done: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => stop.abort(), STALL_MS);
    onProgress(done);
  }

  try {
    progress(0);
    const offer = checked(FileOffer, { ...file, size: bytes.length });
    const { token } = await session.api.files.offer(offer, { signal });
    if (!token) return;
    const { status, body } = await session.withToken((access) => {
      const headers = {
        authorization: `Bearer ${access}`,
        'content-type': file.mime,
        [UPLOAD_TOKEN_HEADER]: token,
      };
      return device.upload({
        url: `${device.serverUrl}/api/files`,
        headers,
        bytes,
        signal,
        onProgress: progress,
      });
    });
    // Any other success would be a hotel's sign-in page, not our server.
    if (status === 204) return;
    const refusal: unknown = JSON.parse(body);
    throw isORPCErrorJson(refusal) ? createORPCErrorFromJson(refusal) : new Error(`The upload got ${status}`);
  } finally {
    clearTimeout(timer);
  }
}

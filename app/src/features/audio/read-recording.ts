import { PlainError } from '../../data/api';

/** A whole recording. `onProgress` gets the share of `sizeBytes` that has arrived. */
export async function readRecording(
  response: Response,
  sizeBytes: number,
  onProgress: (done: number) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  if (response.status === 403) throw new PlainError('This session is part of Premium.');
  if (!response.ok || !response.body) throw new Error(`The server answered ${response.status}`);

  const bytes = new Uint8Array(sizeBytes);
  const reader = response.body.getReader();
  let received = 0;
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    bytes.set(part.value, received);
    received += part.value.length;
    onProgress(received / sizeBytes);
  }
  // A cut connection, or a hotel's sign-in page, must not be kept as the recording.
  if (received !== sizeBytes) throw new PlainError("The download didn't finish. Please try again.");
  return bytes;
}

export type Bytes = Uint8Array<ArrayBuffer>;

export interface ChosenPhoto {
  /** Upright, and no larger than the server keeps. Rejects if the file is not a picture. */
  jpeg(): Promise<Bytes>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  bytes: Bytes;
  /** From 0 to 1. */
  onProgress(done: number): void;
  signal: AbortSignal;
}

export interface PhotoAbilities {
  /** Opens the photo library. Gives nothing if the user closes it. */
  choosePhotos(most: number): Promise<ChosenPhoto[]>;
  /** Opens the camera, where there is one to hold up. */
  takePhoto: (() => Promise<ChosenPhoto[] | 'refused'>) | null;
  /** An address at which an image or a printed page can show these bytes. Nothing is written to disk. */
  pictureUri(bytes: Bytes, mime: string): { uri: string; release(): void };
  /** A PUT that reports its progress, which `fetch` cannot. Rejects only if no answer came. */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
}

const MIB = 1024 * 1024;

/** Before encryption. The screens call it 25 MB. */
export const MAX_DOCUMENT_BYTES = 25 * MIB;
/** What a box adds to its contents: a version byte, a nonce and a tag. */
export const BOX_OVERHEAD = 1 + 12 + 16;
export const MAX_DOCUMENTS = 2000;

/** Rounds up, so that a file just over a limit never reads as if it were on it. */
export function formatSize(bytes: number): string {
  if (bytes < MIB) return `${Math.ceil(bytes / 1024)} kB`;
  const [unit, size] = bytes < 1024 * MIB ? (['MB', MIB] as const) : (['GB', 1024 * MIB] as const);
  return `${Math.ceil((bytes / size) * 10) / 10} ${unit}`;
}

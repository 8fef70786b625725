/** What may be logged of an error. Messages and details are left out, because they can quote a user's words. */
export function describeError(error: unknown): { error: string; code?: string; at?: string[] } {
  if (!(error instanceof Error)) return { error: typeof error };
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? [];
  return { error: error.name, code: 'code' in error ? String(error.code) : undefined, at: frames };
}

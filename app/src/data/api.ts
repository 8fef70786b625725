import type { contract } from '@grief/shared/contract';
import { ORPCError } from '@orpc/client';
import type { RouterContractClient } from '@orpc/contract';
import type * as z from 'zod';

export type Api = RouterContractClient<typeof contract>;

/** The code with which our own server refused a request. A proxy's error page or a lost connection has none. */
export function refusalOf(error: unknown): string | undefined {
  return error instanceof ORPCError && error.code !== 'INTERNAL_SERVER_ERROR' ? error.code : undefined;
}

/** A failure on the device whose message is written for the user. */
export class PlainError extends Error {}

/** A value as its schema cleans it. If it is not valid, `useAction` shows the schema's own words. */
export function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new PlainError(parsed.error.issues[0]?.message);
  return parsed.data;
}

/** What to tell the user. The server's refusals are already written for people. */
export function messageOf(error: unknown, online: boolean): string {
  if (refusalOf(error) || error instanceof PlainError) return (error as Error).message;
  return online
    ? "That didn't work just now. Please try again in a moment."
    : "You're offline. Please try again when you have a connection.";
}

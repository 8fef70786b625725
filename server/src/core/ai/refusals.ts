import { DAILY_MESSAGES, type AiUsage } from '@grief/shared/contract/chat';
import type { Profile } from '@grief/shared/contract/profile';
import { ORPCError } from '@orpc/server';

export function requireAi({ adult, aiEnabled }: Profile): void {
  if (!adult)
    throw new ORPCError('FORBIDDEN', { message: 'The AI features are for people aged 18 or over.' });
  if (!aiEnabled)
    throw new ORPCError('FORBIDDEN', { message: 'AI features are turned off in your Settings.' });
}

export function overLimit({ premium }: Profile): Error {
  return premium
    ? new ORPCError('TOO_MANY_REQUESTS', {
        message: `You've used today's ${DAILY_MESSAGES.premium} messages. There will be more after midnight.`,
      })
    : new ORPCError('PAYMENT_REQUIRED', {
        message: `You've used today's ${DAILY_MESSAGES.free} free messages.`,
        data: { reason: 'messages' },
      });
}

export function notReady(state: AiUsage['model']): Error {
  const message =
    state === 'starting'
      ? 'The AI companion is still getting ready. Please try again in a few minutes.'
      : 'The AI companion is unavailable just now.';
  return new ORPCError('SERVICE_UNAVAILABLE', { message });
}

export function tooBusy(): Error {
  return new ORPCError('SERVICE_UNAVAILABLE', {
    message: 'A lot of people are waiting just now. Please try again in a few minutes.',
  });
}

export function noAnswer(): Error {
  return new ORPCError('SERVICE_UNAVAILABLE', { message: "The AI couldn't answer just now." });
}

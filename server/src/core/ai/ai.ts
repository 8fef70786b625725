import type { AiUsage } from '@grief/shared/contract/chat';
import type { Profile } from '@grief/shared/contract/profile';
import { showsCard, type Risk } from '@grief/shared/crisis/risk';
import { riskInThread } from '@grief/shared/crisis/thread';
import type { Db } from '../../db/connect';
import type { Prompt } from '../../ports/ai';
import type { BaseServices } from '../base-services';
import { createCall, type Call } from './call';
import { dailyLimit, refundOrphans, reserve, usedToday } from './quota';
import { notReady, overLimit, requireAi, tooBusy } from './refusals';
import { createRunner } from './runner';
import { countReferral, screen } from './screening';

interface Asked {
  /** Chosen by the app. Asking again with the id of an unfinished call costs nothing more. */
  id: string;
  /** From `screen`, which therefore always comes first. */
  risk: Risk;
  /** Counted, but never refused for being one too many. */
  beyondLimit?: boolean;
}

/** The only way to the model: `screen` the user's words, then `begin` a call. */
export interface Ai {
  usage(user: Profile): Promise<AiUsage>;
  /** Refuses anyone under 18 or with AI turned off, and counts a referral if the card will show. */
  screen(user: Profile, words: string, gone?: AbortSignal, earlierInThread?: Risk[]): Promise<Risk>;
  /**
   * Reserves one of today's messages, inside the caller's transaction. Throws if there is none left or no model
   * to be had, except for someone who may be at risk: they get null, and should be given the written words.
   */
  begin(trx: Db, user: Profile, asked: Asked): Promise<Call | null>;
  preload(prompt: Prompt): Promise<void>;
  close(): Promise<void>;
}

/** Nobody who may be in danger is ever refused. */
export function mayBeAtRisk(risk: Risk): risk is Exclude<Risk, 'none' | 'suicideLoss'> {
  return risk === 'unclear' || showsCard(risk);
}

export function createAi(services: BaseServices): Ai {
  const { chatModel, db, clock, jobs } = services;
  const runner = chatModel && createRunner(chatModel, services);
  const state = (): AiUsage['model'] => chatModel?.state() ?? 'unavailable';
  jobs.hourly('refund-orphaned-ai-calls', () => refundOrphans(db, clock.now()));

  async function callOrRefusal(trx: Db, user: Profile, { id, beyondLimit }: Asked): Promise<Call | Error> {
    if (!runner || state() !== 'ready') return notReady(state());
    if (runner.isFull()) return tooBusy();
    const limit = beyondLimit ? null : dailyLimit(user);
    const charge = await reserve(trx, user, { id, limit, now: clock.now() });
    return charge ? createCall(db, runner, charge) : overLimit(user);
  }

  const screenings = new Map<string, Promise<Risk>>();
  /** One text at a time for each user, so that nobody can crowd the others out of the classifier. */
  function screenInTurn({ id }: Profile, words: string, gone?: AbortSignal): Promise<Risk> {
    const own = Promise.resolve(screenings.get(id)).then(() => screen(services, words, gone));
    screenings.set(id, own);
    return own.finally(() => screenings.get(id) === own && screenings.delete(id));
  }

  return {
    async usage(user) {
      return { used: await usedToday(db, user.id, clock.now()), limit: dailyLimit(user), model: state() };
    },
    async screen(user, words, gone, earlierInThread = []) {
      requireAi(user);
      const risk = riskInThread(words, await screenInTurn(user, words, gone), earlierInThread);
      if (showsCard(risk)) await countReferral(services);
      return risk;
    },
    async begin(trx, user, asked) {
      const outcome = await callOrRefusal(trx, user, asked);
      if (!(outcome instanceof Error)) return outcome;
      if (mayBeAtRisk(asked.risk)) return null;
      throw outcome;
    },
    preload: async (prompt) => runner?.preload(prompt),
    close: async () => runner?.close(),
  };
}

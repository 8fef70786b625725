import type { Ai } from './ai/ai';
import type { BaseServices } from './base-services';
import type { Events } from './events';

/** What every route and job may use. */
export interface Services extends BaseServices {
  events: Events;
  ai: Ai;
}

import type { AccountPorts } from './ports/accounts';
import type { AiPorts } from './ports/ai';
import type { FinderPorts } from './ports/finder';
import type { ScreeningPorts } from './ports/screening';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface Clock {
  now(): Date;
}

/** Everything outside the server that it talks to. A root hands these in; one that is not set up is null. */
export interface Ports extends AiPorts, ScreeningPorts, AccountPorts, FinderPorts {
  mailer: Mailer;
  clock: Clock;
}

import * as z from 'zod';
import { accountSettings } from './settings/accounts';
import { aiSettings } from './settings/ai';
import { baseSettings } from './settings/base';
import { finderSettings } from './settings/finder';
import { screeningSettings } from './settings/screening';

const Settings = z.object({
  ...baseSettings,
  ...aiSettings,
  ...screeningSettings,
  ...finderSettings,
  ...accountSettings,
});
export type Config = z.infer<typeof Settings>;

type Environment = Record<string, string | undefined>;

/** A fault that the operator can mend. Its message is all that they need to see. */
export class SetupError extends Error {}

/** The settings in force. `defaults` fill in what the environment leaves unset or empty. */
export function readConfig(defaults: Environment = {}, environment: Environment = process.env): Config {
  const given = {
    ...defaults,
    ...Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  };
  const parsed = Settings.safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path: [name], message }) =>
    given[String(name)] === undefined ? `  ${String(name)} is not set` : `  ${String(name)}: ${message}`,
  );
  throw new SetupError(
    `The server cannot start. See docs/hosting.md for these settings:\n${faults.join('\n')}`,
  );
}

/** For commands that need nothing but the database. Unlike the server, they assume a local one. */
export function readDatabaseUrl(): string {
  return process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/grief_companion';
}

/** Runs a command, and ends the process with the bare message if its set-up is at fault. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

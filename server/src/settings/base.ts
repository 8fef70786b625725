import { fileURLToPath } from 'node:url';
import * as z from 'zod';

const Origin = z
  .url({ protocol: /^https?$/, error: 'must be an address such as https://example.org' })
  .transform((address) => new URL(address).origin);

export const baseSettings = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be like postgres://USER:PASSWORD@HOST:5432/NAME'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** Where people reach this server. */
  PUBLIC_URL: Origin,
  /** Where the web app is, if this server does not serve it. */
  APP_URL: Origin.optional(),
  /** Addresses of the reverse proxies whose X-Forwarded-For is believed, separated by commas. */
  TRUST_PROXY: z.string().default('loopback'),
  DATA_DIR: z.string(),
  WEB_DIR: z.string().default(fileURLToPath(new URL('../../../app/dist', import.meta.url))),
  SESSION_SECRET: z.string().min(32, 'must have at least 32 characters; try `openssl rand -hex 32`'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be like smtps://USER:PASSWORD@HOST' }),
  MAIL_FROM: z.string().includes('@', 'must be an email address'),
  /** Receives reports about memorial pages. */
  OPERATOR_EMAIL: z.email('must be an email address'),
};

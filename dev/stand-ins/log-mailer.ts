import type { Mailer } from '@grief/server/ports';

/** Prints mail in the terminal instead of sending it. */
export const logMailer: Mailer = {
  async send({ to, subject, text }) {
    const code = /code .* is (\d{8})/.exec(text)?.[1];
    console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}\n${text}`);
  },
};

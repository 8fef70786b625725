import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from '../ports';

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}

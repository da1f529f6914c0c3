import { createTransport } from 'nodemailer';
import type { SmtpSettings } from '../core/settings';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // nodemailer parses a string as a list of recipients. An address object is exactly one.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}

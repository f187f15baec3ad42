import nodemailer from 'nodemailer';
import type { ServerConfig } from '../config/config.ts';
import type { Mailer } from './mailer.ts';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<ServerConfig, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendEmail: async (email) => {
      await transport.sendMail({ ...email, from: mailFrom });
    },
  };
}

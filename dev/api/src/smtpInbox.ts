import { buffer } from 'node:stream/consumers';
import type { Email } from '@wayfinch/backend/src/clients/mailer.ts';
import { listenOnPort } from '@wayfinch/backend/src/startServer.ts';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface SmtpInbox {
  smtpUrl: string;
  /** Returns the emails to `recipient`, or all of them, newest first. */
  listEmails: (recipient?: string) => Email[];
  stop: () => Promise<void>;
}

async function parseEmail(stream: NodeJS.ReadableStream): Promise<Email> {
  const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return { to: to?.[0]?.address ?? '', subject, text };
}

/** Starts an SMTP server on a free loopback port that keeps every email in memory. */
export async function startSmtpInbox(onEmail?: (email: Email) => void): Promise<SmtpInbox> {
  const emails: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => {
      parseEmail(stream).then((email) => {
        emails.unshift(email);
        onEmail?.(email);
        callback();
      }, callback);
    },
  });
  const port = await listenOnPort(smtpServer.server, 0, '127.0.0.1');

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    listEmails: (recipient) => emails.filter((email) => !recipient || email.to === recipient),
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}

import type { SmtpInbox } from '@wayfinch/dev-api/src/smtpInbox.ts';

export function readSignInCode(inbox: SmtpInbox, email: string): string {
  const code = inbox.listEmails(email)[0]?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`The inbox holds no sign-in code for ${email}`);
  return code;
}

import type { User } from '@wayfinch/common';
import type { Email } from '../../clients/mailer.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getTranslator } from '../../locales/getTranslator.ts';
import {
  moderationNoticeSchema,
  type ModerationNotice,
} from '../../models/moderationNotice.model.ts';
import { findUser } from '../../models/user.model.ts';

function createNoticeEmail(
  { email, language }: User,
  { type, excerpt, rejectionReason }: ModerationNotice,
  contactEmail: string,
): Email {
  const translate = getTranslator(language);
  const reason = rejectionReason && translate(`moderation.rejectionReasons.${rejectionReason}`);
  const paragraphs = [
    translate(`moderation.notices.${type}.text`, { excerpt, reason }),
    translate('moderation.contact', { contactEmail }),
  ];
  return {
    to: email,
    subject: translate(`moderation.notices.${type}.subject`),
    text: paragraphs.join('\n\n'),
  };
}

/** The worker task. Throws to be retried, except on the last attempt: the queue keeps failed tasks. */
export async function sendModerationNotice(
  { database, mailer, config, logger }: Dependencies,
  payload: unknown,
  { isLastAttempt }: { isLastAttempt: boolean },
): Promise<void> {
  const notice = moderationNoticeSchema.parse(payload);
  const user = await findUser(database, notice.userId);
  if (!user) return;

  await mailer
    .sendEmail(createNoticeEmail(user, notice, config.contactEmail))
    .catch((error: unknown) => {
      // An SMTP response can quote the recipient.
      const cause = String(error).replaceAll(user.email, '[recipient]');
      if (!isLastAttempt) throw new Error(`SMTP delivery failed: ${cause}`);
      logger.error('Moderation notice was dropped after its last attempt', { cause });
    });
}

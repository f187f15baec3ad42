import { ApiError, emailSchema, parseRequest } from '@wayfinch/common';
import { Router } from 'express';
import { z } from 'zod';
import type { SmtpInbox } from './smtpInbox.ts';
import { TEST_LOGINS } from './testLogins.ts';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

const emailQuerySchema = z.object({ to: emailSchema.optional() });

export function createInboxRouter(inbox: SmtpInbox): Router {
  const router = Router();

  router.get('/dev/emails', (request, response) => {
    if (!LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '')) {
      throw new ApiError('FORBIDDEN', '/dev/emails answers loopback clients only');
    }
    const { to } = parseRequest(emailQuerySchema, request.query);
    response.json({ items: inbox.listEmails(to), nextCursor: null });
  });

  router.get('/dev/logins', (_request, response) => {
    response.json({ items: Object.values(TEST_LOGINS), nextCursor: null });
  });

  return router;
}

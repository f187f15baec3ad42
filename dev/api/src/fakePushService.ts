import {
  parseRequest,
  pushRegistrationSchema,
  type PushMessage,
  type PushSender,
} from '@wayfinch/common';
import { Router } from 'express';

/** The provider side of the fake: queues each message until its device polls for it. */
export function createFakePushService(): PushSender & { router: Router } {
  const messagesByToken = new Map<string, PushMessage[]>();
  const router = Router();

  router.post('/dev/push/deliveries', (request, response) => {
    const { token } = parseRequest(pushRegistrationSchema, request.query);
    response.json({ items: messagesByToken.get(token) ?? [] });
    messagesByToken.delete(token);
  });

  return {
    router,
    send: (tokens, message) => {
      for (const token of tokens) {
        const queuedMessages = messagesByToken.get(token) ?? [];
        const otherMessages = queuedMessages.filter(
          ({ collapseKey }) => collapseKey !== message.collapseKey,
        );
        messagesByToken.set(token, [...otherMessages, message]);
      }
      return Promise.resolve();
    },
  };
}

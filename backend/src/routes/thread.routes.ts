import {
  idParamsSchema,
  idSchema,
  interestsMessageSchema,
  newMessageSchema,
  newThreadSchema,
  parseRequest,
  threadChangesSchema,
} from '@wayfinch/common';
import type { IRouter, Request } from 'express';
import { pageQuerySchema } from '../database/pagination.ts';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import { getLanguage } from '../middleware/language.ts';
import type { ThreadKey } from '../models/thread.model.ts';
import {
  getTripPreferences,
  sendInterestsMessage,
} from '../services/assistant/interests.service.ts';
import {
  cancelReply,
  getAssistantQuota,
  listMessages,
  sendMessage,
  type MessageSender,
} from '../services/assistant/message.service.ts';
import {
  createThread,
  deleteThread,
  getThread,
  listThreads,
  updateThread,
} from '../services/assistant/thread.service.ts';

function getThreadKey(request: Request): ThreadKey {
  return { threadId: parseRequest(idParamsSchema, request.params).id, userId: getUserId(request) };
}

function getSender(request: Request): MessageSender {
  return { ...getThreadKey(request), language: getLanguage(request) };
}

export function addThreadRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/assistant/quota', async (request, response) => {
    response.json(await getAssistantQuota(dependencies, getUserId(request)));
  });

  router.get('/assistant/preferences', async (request, response) => {
    response.json(await getTripPreferences(dependencies, getUserId(request)));
  });

  router.post('/threads', async (request, response) => {
    const newThread = parseRequest(newThreadSchema, request.body);
    response.json(await createThread(dependencies, getUserId(request), newThread));
  });

  router.get('/threads', async (request, response) => {
    const query = parseRequest(pageQuerySchema, request.query);
    response.json(await listThreads(dependencies, getUserId(request), query));
  });

  router.get('/threads/:id', async (request, response) => {
    response.json(await getThread(dependencies, getThreadKey(request)));
  });

  router.patch('/threads/:id', async (request, response) => {
    const changes = parseRequest(threadChangesSchema, request.body);
    response.json(await updateThread(dependencies, getThreadKey(request), changes));
  });

  router.delete('/threads/:id', async (request, response) => {
    await deleteThread(dependencies, getThreadKey(request));
    response.sendStatus(204);
  });

  router.get('/threads/:id/messages', async (request, response) => {
    const query = parseRequest(pageQuerySchema, request.query);
    response.json(await listMessages(dependencies, getThreadKey(request), query));
  });

  router.post('/threads/:id/messages', async (request, response) => {
    const message = parseRequest(newMessageSchema, request.body);
    response.json(await sendMessage(dependencies, getSender(request), message));
  });

  router.post('/threads/:id/messages/:messageId/cancellation', async (request, response) => {
    const messageId = parseRequest(idSchema, request.params.messageId);
    response.json(await cancelReply(dependencies, getThreadKey(request), messageId));
  });

  router.post('/threads/:id/interests-messages', async (request, response) => {
    const message = parseRequest(interestsMessageSchema, request.body);
    response.json(await sendInterestsMessage(dependencies, getSender(request), message));
  });
}

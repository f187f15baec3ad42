import {
  folderChangesSchema,
  idParamsSchema,
  idSchema,
  inviteReferenceSchema,
  newFolderSchema,
  parseRequest,
} from '@wayfinch/common';
import type { IRouter, Request } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import {
  createFolder,
  deleteFolder,
  getFolder,
  listFolders,
  removeFolderMember,
  resetInviteCode,
  updateFolder,
} from '../services/folders/folder.service.ts';
import { getInvite, joinFolder } from '../services/folders/invite.service.ts';

function getMembership(request: Request) {
  return { userId: getUserId(request), folderId: parseRequest(idParamsSchema, request.params).id };
}

export function addFolderRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/folders', async (request, response) => {
    response.json(await listFolders(dependencies, getUserId(request)));
  });

  router.post('/folders', async (request, response) => {
    const newFolder = parseRequest(newFolderSchema, request.body);
    response.json(await createFolder(dependencies, getUserId(request), newFolder));
  });

  router.get('/folders/preview', async (request, response) => {
    const { inviteCode } = parseRequest(inviteReferenceSchema, request.query);
    response.json(await getInvite(dependencies, inviteCode));
  });

  router.post('/folders/join', async (request, response) => {
    const { inviteCode } = parseRequest(inviteReferenceSchema, request.body);
    response.json(await joinFolder(dependencies, getUserId(request), inviteCode));
  });

  router.get('/folders/:id', async (request, response) => {
    response.json(await getFolder(dependencies, getMembership(request)));
  });

  router.patch('/folders/:id', async (request, response) => {
    const changes = parseRequest(folderChangesSchema, request.body);
    response.json(await updateFolder(dependencies, getMembership(request), changes));
  });

  router.post('/folders/:id/invite-codes', async (request, response) => {
    response.json(await resetInviteCode(dependencies, getMembership(request)));
  });

  router.delete('/folders/:id', async (request, response) => {
    await deleteFolder(dependencies, getMembership(request));
    response.sendStatus(204);
  });

  router.delete('/folders/:id/members/:userId', async (request, response) => {
    const memberId = parseRequest(idSchema, request.params.userId);
    await removeFolderMember(dependencies, getMembership(request), memberId);
    response.sendStatus(204);
  });
}

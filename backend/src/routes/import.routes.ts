import {
  candidateChangesSchema,
  candidateInputSchema,
  idParamsSchema,
  idSchema,
  newLinkImportSchema,
  parseRequest,
} from '@wayfinch/common';
import type { IRouter, Request } from 'express';
import { pageQuerySchema } from '../database/pagination.ts';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import { getUploadedImage, parseImageUpload } from '../middleware/imageUpload.ts';
import { getLanguage } from '../middleware/language.ts';
import { saveCandidate, setCandidateRemoved } from '../services/imports/candidate.service.ts';
import {
  createImageImport,
  createLinkImport,
  deleteImport,
  getImport,
  listImports,
} from '../services/imports/import.service.ts';

const candidateParamsSchema = idParamsSchema.extend({ candidateId: idSchema });

function getJobKey(request: Request) {
  return { ...parseRequest(idParamsSchema, request.params), userId: getUserId(request) };
}

function getCandidateReference(request: Request) {
  return { ...parseRequest(candidateParamsSchema, request.params), userId: getUserId(request) };
}

export function addImportRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/imports', async (request, response) => {
    const pageQuery = parseRequest(pageQuerySchema, request.query);
    response.json(await listImports(dependencies, getUserId(request), pageQuery));
  });

  router.post('/imports', async (request, response) => {
    const { id, url } = parseRequest(newLinkImportSchema, request.body);
    const importRequest = { id, userId: getUserId(request), language: getLanguage(request) };
    response.status(202).json(await createLinkImport(dependencies, importRequest, url));
  });

  router.put('/imports/:id/image', parseImageUpload, async (request, response) => {
    const importRequest = { ...getJobKey(request), language: getLanguage(request) };
    const job = await createImageImport(dependencies, importRequest, getUploadedImage(request));
    response.status(202).json(job);
  });

  router.get('/imports/:id', async (request, response) => {
    response.json(await getImport(dependencies, getJobKey(request)));
  });

  router.delete('/imports/:id', async (request, response) => {
    await deleteImport(dependencies, getJobKey(request));
    response.sendStatus(204);
  });

  router.put('/imports/:id/candidates/:candidateId', async (request, response) => {
    const input = parseRequest(candidateInputSchema, request.body);
    response.json(await saveCandidate(dependencies, getCandidateReference(request), input));
  });

  router.patch('/imports/:id/candidates/:candidateId', async (request, response) => {
    const { isRemoved } = parseRequest(candidateChangesSchema, request.body);
    const reference = getCandidateReference(request);
    response.json(await setCandidateRemoved(dependencies, reference, isRemoved));
  });
}

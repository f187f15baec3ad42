import { parseRequest, signInCodeRequestSchema, signInRequestSchema } from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getLanguage } from '../middleware/language.ts';
import { getIpAddress } from '../middleware/rateLimit.ts';
import { parsePublicJsonBody } from '../middleware/requestParsing.ts';
import { sendSignInCode, signInWithCode } from '../services/account/signIn.service.ts';

export function addSignInRoutes(router: IRouter, dependencies: Dependencies): void {
  router.use('/auth', parsePublicJsonBody);

  router.post('/auth/codes', async (request, response) => {
    const { email } = parseRequest(signInCodeRequestSchema, request.body);
    await sendSignInCode(dependencies, {
      email,
      ipAddress: getIpAddress(request),
      language: getLanguage(request),
      emailKey: 'signInEmail',
    });
    response.sendStatus(204);
  });

  router.post('/auth/sessions', async (request, response) => {
    const credentials = parseRequest(signInRequestSchema, request.body);
    response.json(
      await signInWithCode(dependencies, { ...credentials, language: getLanguage(request) }),
    );
  });
}

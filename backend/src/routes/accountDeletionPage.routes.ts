import { parseRequest, signInCodeRequestSchema, signInRequestSchema } from '@wayfinch/common';
import type { IRouter, Request } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { toApiError } from '../middleware/errorHandler.ts';
import { getPageLanguage } from '../middleware/language.ts';
import { getIpAddress } from '../middleware/rateLimit.ts';
import { parsePublicFormBody } from '../middleware/requestParsing.ts';
import {
  createCodeFormPage,
  createEmailFormPage,
  createResultPage,
} from '../pages/accountDeletionPages.ts';
import { sendPage } from '../pages/sendPage.ts';
import { deleteAccountWithCode } from '../services/account/accountDeletion.service.ts';
import { sendSignInCode } from '../services/account/signIn.service.ts';

const typedEmailSchema = z.object({ email: z.string() }).catch({ email: '' });

/** Keeps the email as typed, so that a form with an error can show it again. */
function getFormState(request: Request) {
  return { ...typedEmailSchema.parse(request.body), language: getPageLanguage(request) };
}

export function addAccountDeletionPageRoutes(router: IRouter, dependencies: Dependencies): void {
  const { logger } = dependencies;
  router.use('/delete-account', parsePublicFormBody);

  router.get('/delete-account{/codes}', (request, response) => {
    sendPage(response, createEmailFormPage(getFormState(request)));
  });

  router.post('/delete-account/codes', async (request, response) => {
    const form = getFormState(request);
    try {
      await sendSignInCode(dependencies, {
        ...parseRequest(signInCodeRequestSchema, request.body),
        ipAddress: getIpAddress(request),
        language: form.language,
        emailKey: 'accountDeletion.email',
      });
      sendPage(response, createCodeFormPage(form));
    } catch (error) {
      const { code: errorCode, status } = toApiError(error, logger);
      if (errorCode === 'SIGN_IN_CODE_ALREADY_SENT') sendPage(response, createCodeFormPage(form));
      else sendPage(response.status(status), createEmailFormPage({ ...form, errorCode }));
    }
  });

  router.post('/delete-account', async (request, response) => {
    const form = getFormState(request);
    try {
      const credentials = parseRequest(signInRequestSchema, request.body);
      const deletedUser = await deleteAccountWithCode(dependencies, credentials);
      sendPage(response, createResultPage(form, deletedUser));
    } catch (error) {
      const { code, status } = toApiError(error, logger);
      // The code is the only field that this form lets the user type.
      const errorCode = code === 'INVALID_REQUEST' ? 'INVALID_SIGN_IN_CODE' : code;
      sendPage(response.status(status), createCodeFormPage({ ...form, errorCode }));
    }
  });
}

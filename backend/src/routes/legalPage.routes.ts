import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getPageLanguage } from '../middleware/language.ts';
import { createLegalPage } from '../pages/legalPages.ts';
import { sendPage } from '../pages/sendPage.ts';

export function addLegalPageRoutes(
  router: IRouter,
  { config: { contactEmail } }: Dependencies,
): void {
  for (const pageName of ['privacy', 'terms'] as const) {
    router.get(`/${pageName}`, (request, response) => {
      const language = getPageLanguage(request);
      sendPage(response, createLegalPage(pageName, { language, contactEmail }));
    });
  }
}

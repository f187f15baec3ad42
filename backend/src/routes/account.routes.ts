import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import { getUploadedImage, parseImageUpload } from '../middleware/imageUpload.ts';
import { limitRequestRate } from '../middleware/rateLimit.ts';
import { deleteAccount } from '../services/account/accountDeletion.service.ts';
import { exportUserData } from '../services/account/dataExport.service.ts';
import { replaceAvatar } from '../services/account/profile.service.ts';

const MAX_EXPORTS_PER_MINUTE = 5;

export function addAccountRoutes(router: IRouter, dependencies: Dependencies): void {
  const limitExportRate = limitRequestRate(MAX_EXPORTS_PER_MINUTE, getUserId);

  router.put('/me/avatar', parseImageUpload, async (request, response) => {
    response.json(await replaceAvatar(dependencies, getUserId(request), getUploadedImage(request)));
  });

  router.delete('/me/avatar', async (request, response) => {
    response.json(await replaceAvatar(dependencies, getUserId(request), null));
  });

  router.get('/me/export', limitExportRate, async (request, response) => {
    const userData = await exportUserData(dependencies, getUserId(request));
    response.set('Cache-Control', 'no-store').json(userData);
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(dependencies, getUserId(request));
    response.sendStatus(204);
  });
}

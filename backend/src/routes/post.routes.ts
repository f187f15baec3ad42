import {
  copyPostRequestSchema,
  idParamsSchema,
  idSchema,
  newPostSchema,
  parseRequest,
  postFilterSchema,
  postReactionSchema,
} from '@wayfinch/common';
import type { IRouter } from 'express';
import { z } from 'zod';
import { pageQuerySchema } from '../database/pagination.ts';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import { getUploadedImage, parseImageUpload } from '../middleware/imageUpload.ts';
import {
  addReaction,
  copyPost,
  deletePost,
  getPost,
  listPosts,
  removeReaction,
} from '../services/community/post.service.ts';
import { createPost, uploadPostPhoto } from '../services/community/publish.service.ts';

const postQuerySchema = postFilterSchema.extend(pageQuerySchema.shape);
const reactionParamsSchema = z.object({ postId: idSchema, reaction: postReactionSchema });

export function addPostRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/posts', async (request, response) => {
    const query = parseRequest(postQuerySchema, request.query);
    response.json(await listPosts(dependencies, getUserId(request), query));
  });

  router.post('/posts', async (request, response) => {
    const post = parseRequest(newPostSchema, request.body);
    response.json(await createPost(dependencies, getUserId(request), post));
  });

  router.put('/post-photos/:id', parseImageUpload, async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    const photo = { imageId: id, bytes: getUploadedImage(request) };
    await uploadPostPhoto(dependencies, getUserId(request), photo);
    response.sendStatus(204);
  });

  router.get('/posts/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    response.json(await getPost(dependencies, getUserId(request), id));
  });

  router.delete('/posts/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    await deletePost(dependencies, getUserId(request), id);
    response.sendStatus(204);
  });

  router.post('/posts/:id/copies', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    const { newPlanId } = parseRequest(copyPostRequestSchema, request.body);
    response.json(await copyPost(dependencies, getUserId(request), { postId: id, newPlanId }));
  });

  router.put('/posts/:postId/:reaction', async (request, response) => {
    const params = parseRequest(reactionParamsSchema, request.params);
    await addReaction(dependencies, { ...params, userId: getUserId(request) });
    response.sendStatus(204);
  });

  router.delete('/posts/:postId/:reaction', async (request, response) => {
    const params = parseRequest(reactionParamsSchema, request.params);
    await removeReaction(dependencies, { ...params, userId: getUserId(request) });
    response.sendStatus(204);
  });
}

import { idParamsSchema, newCommentSchema, parseRequest } from '@wayfinch/common';
import type { IRouter } from 'express';
import { pageQuerySchema } from '../database/pagination.ts';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import {
  createComment,
  deleteComment,
  listComments,
} from '../services/community/comment.service.ts';

export function addCommentRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/posts/:id/comments', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    const query = { ...parseRequest(pageQuerySchema, request.query), postId: id };
    response.json(await listComments(dependencies, getUserId(request), query));
  });

  router.post('/posts/:id/comments', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    const comment = { ...parseRequest(newCommentSchema, request.body), postId: id };
    response.json(await createComment(dependencies, getUserId(request), comment));
  });

  router.delete('/comments/:id', async (request, response) => {
    const { id } = parseRequest(idParamsSchema, request.params);
    await deleteComment(dependencies, getUserId(request), id);
    response.sendStatus(204);
  });
}

export * from './comment.schema.ts';
export * from './post.schema.ts';
export * from './profile.schema.ts';
export * from './sharedRoute.ts';

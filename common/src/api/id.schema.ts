import { z } from 'zod';

/** Lowercased because PostgreSQL returns UUIDs in lower case and ids are compared as strings. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

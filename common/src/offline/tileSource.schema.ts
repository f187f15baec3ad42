import { z } from 'zod';

const TILE_PLACEHOLDERS = ['{z}', '{x}', '{y}'];

/** An http(s) URL, or a path on the API's address. */
export const tileUrlTemplateSchema = z
  .string()
  .regex(/^(https?:\/)?\/[^/\s]\S*$/, 'must start with https://, http:// or / and have no spaces')
  .refine(
    (template) => TILE_PLACEHOLDERS.every((placeholder) => template.includes(placeholder)),
    'must contain {z}, {x} and {y}',
  )
  .refine(
    (template) => !/\{(?![zxy]\})/.test(template),
    'must contain no placeholder other than {z}, {x} and {y}',
  );

export const tileSourceSchema = z.object({
  urlTemplate: tileUrlTemplateSchema,
  attribution: z.string().nullable(),
});
export type TileSource = z.infer<typeof tileSourceSchema>;

/** `tileSource` is null when the operator has configured no tile server. */
export const tileSourceResponseSchema = z.object({ tileSource: tileSourceSchema.nullable() });

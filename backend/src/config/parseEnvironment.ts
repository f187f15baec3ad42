import type { z } from 'zod';
import { OperatorError } from '../cli/runProgram.ts';

export type Environment = Record<string, string | undefined>;

/** Throws one error that names every missing or invalid variable. An empty value counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new OperatorError(['Invalid environment variables:', ...lines].join('\n'));
}

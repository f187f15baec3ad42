import { memoize } from 'es-toolkit';
import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
  type QueryCompiler,
  type RootOperationNode,
} from 'kysely';

export const toSnakeCase = memoize((identifier: string) =>
  identifier.replace(/[A-Z]/g, '_$&').toLowerCase(),
);

class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(toSnakeCase(identifier));
  }
}

/** Converts identifiers while it writes the SQL. CamelCasePlugin would copy each query's tree. */
export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseQueryCompiler();
  }
}

/** Converts only the column names of results, and leaves queries to SnakeCaseDialect. */
export class CamelCaseResultPlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }
}

import { cloneDeep } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import type { RouteInput, RouteRow } from './routeRow.ts';

const SYNTAX_CHARACTERS = `'"\\%_{}()|&:*<$1`;

const PATH_VALUES = ['not-an-id', '%00', '%E0%A4%A', '00000000-0000-0000-0000-000000000000'];
const QUERY_VALUES = ['', 'a\0', SYNTAX_CHARACTERS, ['1', '2'], '1e999', '5e-324', '-90'];
const CURSOR_VALUES = ['1_2', `${'9'.repeat(20)}_${PATH_VALUES.at(-1)}`];
const BODY_TEXTS = [undefined, '[]', '{}', 'null', '{"id":', '{"__proto__":{"length":1}}'];

const STRING_VALUES = [null, 7, '', 'a\0', '\ud800', SYNTAX_CHARACTERS, 'x'.repeat(6000)];
const NUMBER_VALUES = ['7', -90, Number.MIN_VALUE, 2 ** 31, Number.MAX_VALUE];
const OTHER_VALUES = [null, 'text', [], [null], {}];

interface InputChange {
  /** The keys that lead to the replaced value in a `RouteInput`. */
  path: string[];
  value: unknown;
}

function listChanges(path: string[], values: unknown[]): InputChange[] {
  return values.map((value) => ({ path, value }));
}

function listFieldChanges(parentPath: string[], parent: object): InputChange[] {
  const fields: [string, unknown][] = Object.entries(parent);
  // The elements of an array share one schema, so the first one stands for all.
  return (Array.isArray(parent) ? fields.slice(0, 1) : fields).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    if (typeof value === 'string') return listChanges(path, STRING_VALUES);
    if (typeof value === 'number') return listChanges(path, NUMBER_VALUES);
    const nestedChanges = value instanceof Object ? listFieldChanges(path, value) : [];
    return [...listChanges(path, OTHER_VALUES), ...nestedChanges];
  });
}

/** Each change replaces one path parameter, query parameter or body field, or the whole body. */
export function listInputChanges({ route }: RouteRow, input: RouteInput): InputChange[] {
  const { params, query, body } = input;
  return [
    ...Object.keys(params)
      .filter((name) => route.includes(`:${name}`))
      .flatMap((name) => listChanges(['params', name], PATH_VALUES)),
    ...Object.keys(query).flatMap((name) => listChanges(['query', name], QUERY_VALUES)),
    ...('cursor' in query ? listChanges(['query', 'cursor'], CURSOR_VALUES) : []),
    ...(typeof body === 'object'
      ? [...listChanges(['body'], BODY_TEXTS), ...listFieldChanges(['body'], body)]
      : []),
  ];
}

export function applyInputChange(input: RouteInput, { path, value }: InputChange): RouteInput {
  return set(cloneDeep(input), path, value);
}

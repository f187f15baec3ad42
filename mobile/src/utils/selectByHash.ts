const HASH_MULTIPLIER = 31;

/** Returns the same option for the same `key` on every device. */
export function selectByHash<Option>(key: string, options: readonly [Option, ...Option[]]): Option {
  let hash = 0;
  for (const character of key) {
    hash = (hash * HASH_MULTIPLIER + character.charCodeAt(0)) >>> 0;
  }
  return options[hash % options.length] ?? options[0];
}

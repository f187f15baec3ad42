/** Returns the fields of `next` that are defined and are not identical in `previous`. */
export function pickChangedFields<Fields extends object>(
  previous: NoInfer<Fields>,
  next: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in next) {
    if (next[key] !== undefined && next[key] !== previous[key]) changedFields[key] = next[key];
  }
  return changedFields;
}

export function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}

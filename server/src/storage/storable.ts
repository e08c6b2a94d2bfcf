/** A copy without NUL or half a surrogate pair. A model can write them, and PostgreSQL refuses them. */
export function storable<Json>(value: Json): Json {
  return JSON.parse(JSON.stringify(value), (_key, each: unknown) =>
    typeof each === 'string' ? each.toWellFormed().replaceAll('\0', '') : each
  ) as Json;
}

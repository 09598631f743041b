/** Lists the path of every field that a JSON Schema declares, optional and nested ones included. */
function listSchemaPaths(schema, path: string[]): string[][] {
  const alternatives = [schema.anyOf, schema.oneOf, schema.allOf].flatMap(list => list ?? []);
  const children = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  return [
    path,
    ...alternatives.flatMap(alternative => listSchemaPaths(alternative, path).slice(1)),
    ...children.flatMap(([key, child]) => listSchemaPaths(child, [...path, key])),
  ];
}

/** Lists the inputs of a route or socket event as paths, such as `['body', 'mediaIds', '0']`. */
export function listFieldPaths({ params, query, body, payload }) {
  return Object.entries({ params, query, body: body ?? payload })
    .filter(([, schema]) => schema)
    .flatMap(([part, schema]) =>
      listSchemaPaths(schema.toJSONSchema({ io: 'input', unrepresentable: 'any' }), [part]),
    )
    .filter(path => path.length > 1 || path[0] === 'body');
}

/** Returns a copy of `target` with `value` at `path`. */
export function replaceField(target, [key, ...path]: string[], value: unknown) {
  if (key === undefined) return value;
  const fields = typeof target === 'object' ? target : undefined;
  return Object.assign(key === '0' ? [] : {}, fields, {
    [key]: replaceField(fields?.[key], path, value),
  });
}

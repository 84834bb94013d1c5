/** Lists the parameters and nested body properties of `operation` as `{ location, keys, schema }`. */
export function listFields({ parameters, bodySchema = {} }) {
  return [
    ...parameters.map(({ in: location, name, schema }) => ({ location, keys: [name], schema })),
    ...listBodyFields(bodySchema, []),
  ];
}

function listBodyFields(parentSchema, parentKeys) {
  const { properties = {}, allOf = [] } = parentSchema;
  const ownFields = Object.entries(properties).flatMap(([name, schema]) => {
    const keys = [...parentKeys, name];
    const alternativeNames = listAlternativeNames(parentSchema, name);
    return [{ location: 'body', keys, schema, alternativeNames }, ...listBodyFields(schema, keys)];
  });
  return [...ownFields, ...allOf.flatMap((schema) => listBodyFields(schema, parentKeys))];
}

/** Lists the properties in the `oneOf` that includes `name`, of which a request has exactly one. */
function listAlternativeNames(schema, name) {
  return [schema, ...(schema.allOf ?? [])]
    .map(({ oneOf = [] }) => oneOf.flatMap((branch) => branch.required))
    .find((names) => names.includes(name));
}

/** Returns a copy of `request` in which `field` has `value` and its alternatives are absent. */
export function replaceField(request, { location, keys, alternativeNames = [] }, value) {
  const baseRequest = alternativeNames.reduce(
    (result, name) => replaceProperty(result, ['input', 'body', name], undefined),
    request,
  );
  // Node refuses to send a header with control or non-Latin characters.
  const encodedValue = location === 'header' ? encodeURIComponent(value) : value;
  return replaceProperty(baseRequest, ['input', location, ...keys], encodedValue);
}

function replaceProperty(object, [key, ...childKeys], value) {
  const child = childKeys.length > 0 ? replaceProperty(object?.[key], childKeys, value) : value;
  return { ...object, [key]: child };
}

/** Names `field` and `value` in a failure message. */
export function describeValue({ keys }, value) {
  return `${keys.join('.')} = ${JSON.stringify(value)}`.slice(0, 80);
}

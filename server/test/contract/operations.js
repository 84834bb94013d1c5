import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

const CONTRACT_URL = new URL('../../openapi.yaml', import.meta.url);

const documentsByPath = new Map();

function readDocument(url) {
  if (!documentsByPath.has(url.pathname)) {
    documentsByPath.set(url.pathname, parse(readFileSync(url, 'utf8')));
  }
  return documentsByPath.get(url.pathname);
}

/** Replaces each `$ref` under `node`, which is part of the document at `baseUrl`, with its target. */
function resolveReferences(node, baseUrl) {
  if (typeof node !== 'object' || node === null) return node;
  if (Array.isArray(node)) return node.map((child) => resolveReferences(child, baseUrl));
  if (node.$ref) {
    const url = new URL(node.$ref, baseUrl);
    const keys = url.hash.split('/').slice(1);
    const target = keys.reduce((parent, key) => parent[key], readDocument(url));
    return resolveReferences(target, url);
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, resolveReferences(child, baseUrl)]),
  );
}

const contract = resolveReferences(readDocument(CONTRACT_URL), CONTRACT_URL);

/** Every operation of openapi.yaml. Its `name` reads like `GET /transfers/{id}`. */
export const operations = Object.entries(contract.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { security, parameters = [], requestBody }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    parameters,
    bodySchema: requestBody?.content['application/json'].schema,
    isPublic: (security ?? contract.security).length === 0,
    isForOperators: path.startsWith('/operator/'),
  })),
);

export function getOperation(name) {
  return operations.find((operation) => operation.name === name);
}

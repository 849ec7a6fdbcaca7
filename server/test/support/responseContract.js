import { readFileSync } from 'node:fs';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const ajv = addFormats(new Ajv({ strict: false })).addSchema(document, 'openapi.json');

/** Every operation in openapi.json, with its `method` and `path`. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    pathPattern: new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`),
  })),
);

function getSchemaReference(operation, status) {
  if (status >= 400) return 'openapi.json#/components/schemas/Error';
  const pathPointer = encodeURIComponent(operation.path.replaceAll('/', '~1'));
  return `openapi.json#/paths/${pathPointer}/${operation.method}/responses/${status}/content/application~1json/schema`;
}

/** Throws unless the status and JSON body of `response` match openapi.json. */
export function assertResponseContract(method, pathname, response) {
  const description = `${method.toUpperCase()} ${pathname} returned ${response.status}`;
  const operation = OPERATIONS.find(
    (candidate) => candidate.method === method && candidate.pathPattern.test(pathname),
  );
  if (response.status < 400 && !operation?.responses[response.status]) {
    throw new Error(`${description}, which openapi.json does not declare; run npm run generate:api`);
  }
  if (response.type !== 'application/json') return;

  const validateBody = ajv.getSchema(getSchemaReference(operation, response.status));
  if (!validateBody(response.body)) {
    const [{ instancePath, message, params }] = validateBody.errors;
    throw new Error(
      `${description} with a body that violates openapi.json: ${instancePath} ${message} ${JSON.stringify(params)}`,
    );
  }
}

/** Follows a `$ref` to its component schema. */
export const resolveSchema = (schema) =>
  schema?.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;

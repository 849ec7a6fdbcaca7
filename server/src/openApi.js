import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import { createDocument } from 'zod-openapi';
import { createRouter } from './router.js';

const errorSchema = z
  .object({
    code: z.string().meta({ description: 'Stable identifier of the cause.' }),
    message: z.string().meta({ description: 'Text for the user.' }),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });

const describeJson = (schema) => ({ content: { 'application/json': { schema } } });

function describeResponse([status, response]) {
  const details = response instanceof z.ZodType ? describeJson(response) : response;
  return [status, { description: STATUS_CODES[status], ...details }];
}

function describeOperation({
  operationId,
  summary,
  access,
  permissions,
  params,
  query,
  headers,
  body,
  requestBody,
  responses,
}) {
  return {
    operationId,
    summary,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    'x-access': access,
    'x-permissions': permissions,
    requestParams: {
      ...(params && { path: params }),
      ...(query && { query }),
      ...(headers && { header: headers }),
    },
    requestBody: body ? { required: true, ...describeJson(body) } : requestBody,
    responses: {
      ...Object.fromEntries(Object.entries(responses).map(describeResponse)),
      default: { description: 'Error', ...describeJson(errorSchema) },
    },
  };
}

/** Lists each route's `defineOperation` argument, with its `method` and its OpenAPI `path`. */
function listOperations() {
  return createRouter().stack.map(({ route }) => {
    const layer = route.stack.find(({ handle }) => handle.operation);
    if (!layer) throw new Error(`Route ${route.path} has no defineOperation middleware`);
    return { ...layer.handle.operation, method: layer.method, path: route.path.replace(/:(\w+)/g, '{$1}') };
  });
}

// zod repeats each `format` as a long `pattern`, and bounds each integer by the safe range.
function removeRedundantKeywords({ jsonSchema }) {
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
}

export function buildOpenApiDocument() {
  const paths = {};
  for (const operation of listOperations()) {
    paths[operation.path] = { ...paths[operation.path], [operation.method]: describeOperation(operation) };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Rotaloom API', version: '0.1.0' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
      paths,
    },
    { override: removeRedundantKeywords },
  );
}

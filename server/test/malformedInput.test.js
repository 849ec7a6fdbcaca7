import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTeam } from './factories/teams.js';
import { OPERATION_CASES, sendOperationRequest } from './support/operationCases.js';
import { PROPERTY_OPTIONS } from './support/propertyOptions.js';
import { resolveSchema } from './support/responseContract.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();

const REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 20);

const MALFORMED_VALUES = [
  ...[undefined, null, true, [], [null], [[]], {}, { toString: 1 }],
  ...[0, -1, 1.5, 2 ** 31, 1e21, '1e400', 'NaN', '£', '99999999999999999999'],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '😀',
    "'; drop table users; --",
    '%_\\',
    '{"a"',
    '__proto__',
    'x'.repeat(6000),
  ],
  ...['0000-01-01', '1900-01-01', '2027-02-30', '2199-12-31', '9999-12-31', '00:00', '24:00'],
  ...['0000-01-01T00:00:00Z', '1900-01-01T00:00:00Z', '2199-12-31T23:59:59Z'],
  '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b',
];

function listNestedPaths(value, path) {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listNestedPaths(child, [...path, key]),
  ]);
}

/** Lists the paths of the valid request's values, and of the optional inputs that it omits. */
function listInputPaths(operation, request) {
  const bodySchema = resolveSchema(operation.requestBody?.content['application/json']?.schema);
  return [
    ...(operation.parameters ?? [])
      .filter((parameter) => parameter.in !== 'header')
      .map((parameter) => [parameter.in === 'path' ? 'params' : 'query', parameter.name]),
    ...Object.keys(bodySchema?.properties ?? {}).map((name) => ['body', name]),
    ...(bodySchema ? listNestedPaths(request.body, ['body']) : []),
  ];
}

function replaceInput({ params = {}, query = {}, body = {}, file }, path, value) {
  const input = structuredClone({ params, query, body });
  const parent = path.slice(0, -1).reduce((object, key) => object[key], input);
  // A URL can carry only well-formed text.
  parent[path.at(-1)] = path[0] !== 'body' && typeof value !== 'undefined' ? toUrlText(value) : value;
  return { ...input, body: Object.keys(input.body).length > 0 ? input.body : undefined, file };
}

const toUrlText = (value) =>
  typeof value === 'string' && value !== '' ? value.toWellFormed() : JSON.stringify(value);

async function buildValidRequest(operation) {
  const team = await createTeam(server);
  return { caller: team.owner, ...(await operation.buildRequest(team)) };
}

const hasInput = ({ parameters, requestBody }) =>
  parameters?.length > 0 || requestBody?.content['application/json'];

it.each(OPERATION_CASES.filter(hasInput))(
  '$operationId returns no 500 for malformed input',
  async (operation) => {
    let request = await buildValidRequest(operation);
    const mutations = fc.record({
      path: fc.constantFrom(...listInputPaths(operation, request)),
      value: fc.constantFrom(...MALFORMED_VALUES),
    });
    const seed = PROPERTY_OPTIONS.seed + fc.hash(operation.operationId);

    for (const { path, value } of fc.sample(mutations, { seed, numRuns: REQUEST_COUNT, unbiased: true })) {
      const response = await sendOperationRequest(
        request.caller.client,
        operation,
        replaceInput(request, path, value),
      );

      expect(response.status, `${path.join('.')} = ${fc.stringify(value).slice(0, 60)}`).toBeLessThan(500);
      // A successful write changes the state, after which the same request would be refused before it is processed.
      if (response.ok && operation.method !== 'get') request = await buildValidRequest(operation);
    }
  },
);

import { readdirSync } from 'node:fs';
import { OPERATIONS } from './responseContract.js';

/**
 * @typedef {object} OperationCase One for each operation, in the default export of a file in test/operations/.
 * @property {(team: object) => OperationRequest | Promise<OperationRequest>} buildRequest Creates the records
 *   for a valid request, at `team.branch`.
 * @property {number} [otherOrganisation] The status for another organisation's Owner. This and the next two
 *   are required when the operation needs an active membership.
 * @property {number} [otherBranch] The status for a Manager of another branch.
 * @property {number} [withoutPermission] The status for a colleague who holds every flag except one of `permissions`.
 * @property {string[]} [permissions] The flags that guard the records. Default: the operation's `x-permissions`;
 *   when it has none, the colleague holds no flag.
 *
 * @typedef {object} OperationRequest
 * @property {object} [caller] The member for whom the request succeeds. Default: `team.owner`.
 * @property {object} [params]
 * @property {object} [query]
 * @property {object} [body]
 * @property {{ content: Buffer, name: string }} [file]
 * @property {string[]} [privateValues] Text that no response to the three callers above may contain.
 * @property {string[]} [branchValues] Text that no response to a caller outside `team.branch` may contain.
 */

const CASE_DIRECTORY_URL = new URL('../operations/', import.meta.url);
const caseModules = await Promise.all(
  readdirSync(CASE_DIRECTORY_URL).map((fileName) => import(new URL(fileName, CASE_DIRECTORY_URL).href)),
);

/** @type {Record<string, OperationCase>} */
export const CASES_BY_OPERATION_ID = Object.assign(
  {},
  ...caseModules.map((caseModule) => caseModule.default),
);

/** Each operation of openapi.json that has a case, merged with it. */
export const OPERATION_CASES = OPERATIONS.filter(
  ({ operationId }) => operationId in CASES_BY_OPERATION_ID,
).map((operation) => ({
  ...operation,
  access: operation['x-access'],
  permissions: operation['x-permissions'],
  ...CASES_BY_OPERATION_ID[operation.operationId],
}));

export function sendOperationRequest(client, operation, request) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(request.params[name]));
  return client.sendRequest(operation.method, path, request);
}

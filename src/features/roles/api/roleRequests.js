import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Role'][]>} */
export async function fetchRoles() {
  const { data } = await httpClient.get('/roles');
  return data;
}

/** @param {Schemas['RoleBody'] & { id?: string }} role Created when it has no `id`. */
export async function saveRole({ id, ...body }) {
  await (id ? httpClient.put(`/roles/${id}`, body) : httpClient.post('/roles', body));
}

export async function deleteRole(roleId) {
  await httpClient.delete(`/roles/${roleId}`);
}

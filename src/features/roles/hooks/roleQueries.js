import { useMutation, useQuery } from '@tanstack/react-query';
import { deleteRole, fetchRoles, saveRole } from '../api/roleRequests';

const roleKeys = { list: ['roles'] };
const meta = { topics: ['organisation', 'members'] };

export const useRolesQuery = () => useQuery({ queryKey: roleKeys.list, queryFn: fetchRoles, meta });

export const useSaveRoleMutation = () => useMutation({ mutationFn: saveRole, meta });

export const useDeleteRoleMutation = () => useMutation({ mutationFn: deleteRole, meta });

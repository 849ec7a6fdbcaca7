import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { admitMember, declineMember, reinstateMember, removeMember } from './admissionService.js';
import { MANAGE_STAFF_PERMISSIONS } from './memberAccess.js';

const STATUS_OPERATIONS = [
  {
    path: '/members/:id/admit',
    operationId: 'admitMember',
    summary: 'Admit a pending member',
    changeStatus: admitMember,
  },
  {
    path: '/members/:id/decline',
    operationId: 'declineMember',
    summary: "Decline a pending member's request to join",
    changeStatus: declineMember,
  },
  {
    path: '/members/:id/remove',
    operationId: 'removeMember',
    summary: 'Remove an active member, keeping their history',
    changeStatus: removeMember,
  },
  {
    path: '/members/:id/reinstate',
    operationId: 'reinstateMember',
    summary: 'Reinstate a removed member with their role and branches',
    changeStatus: reinstateMember,
  },
];

export function registerAdmissionRoutes(router, context) {
  for (const { path, changeStatus, ...operation } of STATUS_OPERATIONS) {
    router.post(
      path,
      defineOperation({
        ...operation,
        permissions: MANAGE_STAFF_PERMISSIONS,
        params: idParamsSchema,
        responses: { 204: null },
      }),
      async (req, res) => {
        await changeStatus(context, req.actor, req.input.params.id);
        res.status(204).end();
      },
    );
  }
}

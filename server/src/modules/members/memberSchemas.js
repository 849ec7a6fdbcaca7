import { z } from 'zod';
import { membershipStatusEnum } from '../../db/schema/memberships.js';
import { idSchema } from '../../lib/schemas.js';

export const memberSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    status: z.enum(membershipStatusEnum.enumValues),
    branchIds: z.array(idSchema),
    roleName: z.string(),
    roleLabels: z.array(z.string()).meta({ description: 'The shift labels that the member can work.' }),
    hasAccount: z.boolean(),
    canOpenProfile: z.boolean(),
    canAdmit: z.boolean(),
  })
  .meta({ id: 'MemberSummary' });

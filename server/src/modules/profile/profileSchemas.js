import { z } from 'zod';
import { membershipStatusEnum } from '../../db/schema/memberships.js';
import { PERMISSIONS } from '../../lib/permissions.js';
import { idSchema, instantSchema } from '../../lib/schemas.js';
import { branchSchema } from '../branches/branchSchemas.js';

const statusSchema = z.enum(membershipStatusEnum.enumValues).exclude(['removed']);

const activeMembershipSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
  status: statusSchema,
  roleName: z.string(),
  isOwner: z.boolean(),
  permissions: z.array(z.enum(PERMISSIONS)).meta({ description: 'Empty while the membership is pending.' }),
  branchIds: z.array(idSchema),
});

const activeOrganisationSchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  utcOffsets: z
    .array(z.object({ from: instantSchema, offsetMinutes: z.int() }))
    .meta({ description: 'The UTC offsets in effect within 26 weeks of now, in time order.' }),
});

export const profileSchema = z
  .object({
    user: z.object({ id: idSchema, name: z.string(), email: z.string() }),
    wasRemoved: z.boolean().meta({ description: "Whether the auth session's membership has ended." }),
    membership: activeMembershipSchema.nullable(),
    organisation: activeOrganisationSchema.nullable(),
    branches: z
      .array(branchSchema)
      .meta({ description: 'The unarchived branches that the member can open.' }),
    memberships: z.array(
      z.object({ id: idSchema, organisationName: z.string(), roleName: z.string(), status: statusSchema }),
    ),
  })
  .meta({ id: 'Profile' });

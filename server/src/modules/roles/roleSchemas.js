import { z } from 'zod';
import { rolePresetEnum } from '../../db/schema/organisations.js';
import { PERMISSIONS } from '../../lib/permissions.js';
import { idSchema, nameSchema } from '../../lib/schemas.js';

const permissionsSchema = z.array(z.enum(PERMISSIONS)).max(PERMISSIONS.length);

const normalizePermissions = (permissions) =>
  PERMISSIONS.filter((permission) => permissions.includes(permission));

export const roleBodySchema = z
  .object({ name: nameSchema, permissions: permissionsSchema.overwrite(normalizePermissions) })
  .meta({ id: 'RoleBody' });

export const roleSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    preset: z.enum(rolePresetEnum.enumValues).nullable().meta({ description: 'Null for a custom role.' }),
    permissions: permissionsSchema,
    memberCount: z.int().meta({ description: 'Active and pending members.' }),
    canGrant: z.boolean(),
    canEdit: z.boolean(),
    canDelete: z.boolean(),
  })
  .meta({ id: 'Role' });

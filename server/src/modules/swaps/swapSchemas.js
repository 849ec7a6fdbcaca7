import { z } from 'zod';
import { idSchema, instantSchema } from '../../lib/schemas.js';
import { shiftSchema } from '../shifts/shiftSchemas.js';

const hasValidTerms = ({ fromShiftId, toShiftId, toMembershipId }) =>
  toMembershipId ? fromShiftId : toShiftId;

export const swapBodySchema = z
  .object({
    fromShiftId: idSchema
      .nullable()
      .default(null)
      .meta({ description: "The caller's shift. Null to claim an open shift." }),
    toShiftId: idSchema
      .nullable()
      .default(null)
      .meta({ description: 'The shift that the caller takes. Null to give a shift away.' }),
    toMembershipId: idSchema
      .nullable()
      .default(null)
      .meta({ description: 'The colleague. Null when `toShiftId` is an open shift.' }),
  })
  .refine(hasValidTerms, { path: ['toShiftId'], error: 'Choose a shift or a colleague to swap with.' })
  .meta({ id: 'SwapBody' });

const swapShiftSchema = shiftSchema
  .pick({ id: true, date: true, startTime: true, endTime: true, start: true, end: true, label: true })
  .extend({ branchName: z.string() })
  .meta({ id: 'SwapShift' });

const swapMemberSchema = z.object({ id: idSchema, name: z.string() }).meta({ id: 'SwapMember' });

const warningsSchema = z.array(z.string());

export const swapSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['exchange', 'giveAway', 'openExchange', 'claim']),
    status: z
      .enum(['offered', 'awaiting_manager', 'done', 'declined', 'cancelled', 'expired'])
      .meta({ description: 'A pending swap is `expired` once one of its shifts has started or changed.' }),
    fromMember: swapMemberSchema,
    toMember: swapMemberSchema.nullable(),
    fromShift: swapShiftSchema.nullable(),
    toShift: swapShiftSchema.nullable(),
    needsApproval: z.boolean(),
    createdAt: instantSchema,
    canAccept: z.boolean(),
    canApprove: z.boolean(),
    canDecline: z.boolean(),
    canCancel: z.boolean(),
  })
  .meta({ id: 'Swap' });

export const swapDetailSchema = swapSchema.extend({ warnings: warningsSchema }).meta({ id: 'SwapDetail' });

export const swapPreviewSchema = z
  .object({ needsApproval: z.boolean(), warnings: warningsSchema })
  .meta({ id: 'SwapPreview' });

export const swapOverviewSchema = z
  .object({
    activeSwaps: z.array(swapSchema),
    openShifts: z.array(swapShiftSchema.extend({ isOffered: z.boolean() })),
  })
  .meta({ id: 'SwapOverview' });

export const shiftSwapStateSchema = z
  .object({
    shift: swapShiftSchema,
    canOffer: z.boolean(),
    canClaim: z.boolean(),
    activeSwaps: z.array(swapSchema),
  })
  .meta({ id: 'ShiftSwapState' });

const swapOptionSchema = z
  .object({
    toMember: swapMemberSchema.nullable(),
    toShift: swapShiftSchema.nullable(),
    isRoleMismatch: z
      .boolean()
      .meta({ description: 'Whether someone would get a role that their profile does not list.' }),
  })
  .meta({ id: 'SwapOption' });

export const swapOptionsSchema = z
  .object({
    fromShift: swapShiftSchema,
    exchanges: z.array(swapOptionSchema),
    giveAways: z.array(swapOptionSchema),
  })
  .meta({ id: 'SwapOptions' });

import { z } from 'zod';
import { createTypedNumberSchema, idSchema, instantSchema, nameSchema } from '../../lib/schemas.js';
import { parseCoordinate } from './coordinates.js';

const weekdayKeySchema = z.enum(['1', '2', '3', '4', '5', '6', '7']);

function createCoordinateSchema({ maxDegrees, hemispheres, example }) {
  const message = `Enter a number from -${maxDegrees} to ${maxDegrees}, like ${example}.`;
  return z
    .union([z.number(), z.string().max(40), z.null()], message)
    .default(null)
    .transform((input) => (typeof input === 'string' ? parseCoordinate(input, hemispheres) : input))
    .pipe(z.number(message).min(-maxDegrees, message).max(maxDegrees, message).nullable());
}

function checkPosition({ lat, lng, requireLocation }, context) {
  const addIssue = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if (lat === null && lng !== null) addIssue('lat', 'Add the latitude too.');
  if (lat !== null && lng === null) addIssue('lng', 'Add the longitude too.');
  if (lat === null && requireLocation) addIssue('lat', "The location check needs the branch's position.");
}

export const branchBodySchema = z
  .object({
    name: nameSchema,
    lat: createCoordinateSchema({ maxDegrees: 90, hemispheres: 'NS', example: '51.5072' }),
    lng: createCoordinateSchema({ maxDegrees: 180, hemispheres: 'EW', example: '-0.1276' }),
    radiusM: createTypedNumberSchema({ min: 10, max: 10_000, isInteger: true }).default(150),
    requireLocation: z.boolean().default(false),
    swapNeedsApproval: z.boolean().default(false),
  })
  .superRefine(checkPosition)
  .meta({ id: 'BranchBody' });

export const minCoverBodySchema = z
  .object({
    minCover: z.partialRecord(
      weekdayKeySchema,
      createTypedNumberSchema({ min: 0, max: 999, isInteger: true }),
    ),
  })
  .meta({ id: 'MinCoverBody' });

export const branchSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    radiusM: z.int(),
    requireLocation: z.boolean(),
    swapNeedsApproval: z.boolean(),
    minCover: z
      .partialRecord(weekdayKeySchema, z.int())
      .meta({ description: 'By ISO weekday: 1 is Monday.' }),
    archivedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Branch' });

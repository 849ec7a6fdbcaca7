import { z } from 'zod';
import { membershipStatusEnum } from '../../db/schema/memberships.js';
import { dateSchema, emailSchema, idSchema, lineSchema, nameSchema } from '../../lib/schemas.js';

const MAX_NAME_LIST_LENGTH = 50_000;
const PHONE_FORMAT = /^\(?\+?(?:[ ().-]{0,3}\d){6,17}$/;

const convertBlankToNull = (text) => text || null;

const optionalLineSchema = lineSchema.transform(convertBlankToNull).nullable();

/** A number copied from a contacts app has invisible direction marks and typographic hyphens. Blank is null. */
export const phoneSchema = lineSchema
  .overwrite((text) =>
    text
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Dash}/gu, '-')
      .trim(),
  )
  .refine((text) => text === '' || PHONE_FORMAT.test(text), 'Enter a phone number, like 07700 900123.')
  .transform(convertBlankToNull)
  .nullable();

const branchIdsSchema = z
  .array(idSchema)
  .min(1, 'Choose at least one branch.')
  .max(100, 'Choose 100 branches or fewer.')
  .overwrite((branchIds) => [...new Set(branchIds)]);

function removeRepeatedLabels(labels) {
  const keys = labels.map((label) => label.toLowerCase());
  return labels.filter((_, index) => keys.indexOf(keys[index]) === index);
}

export const memberDetailsBodySchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema,
    email: optionalLineSchema
      .pipe(emailSchema.nullable())
      .meta({ description: 'Ignored for a member with an account.' }),
    payrollNumber: optionalLineSchema,
    dateOfBirth: dateSchema.nullable(),
    roleLabels: z.array(nameSchema).max(20, 'Choose 20 jobs or fewer.').transform(removeRepeatedLabels),
  })
  .meta({ id: 'MemberDetailsBody' });

export const memberAccessBodySchema = z
  .object({ roleId: idSchema, branchIds: branchIdsSchema })
  .meta({ id: 'MemberAccessBody' });

export const nameListBodySchema = z
  .object({
    names: z
      .string('Type or paste some names.')
      .max(MAX_NAME_LIST_LENGTH, `Use ${MAX_NAME_LIST_LENGTH.toLocaleString('en-GB')} characters or fewer.`)
      .meta({ description: 'The typed or pasted text, with one person on each line.' }),
    branchIds: branchIdsSchema,
  })
  .meta({ id: 'NameListBody' });

export const nameListPreviewSchema = z
  .object({
    names: z.array(z.string()),
    skippedLines: z.array(z.object({ lineNumber: z.int(), text: z.string(), reason: z.string() })),
  })
  .meta({ id: 'NameListPreview' });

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

const personalDetailsSchema = z.object({
  phone: z.string().nullable(),
  email: z.string().nullable(),
  payrollNumber: z.string().nullable(),
  dateOfBirth: dateSchema.nullable(),
});

export const memberProfileSchema = memberSummarySchema
  .extend({
    roleId: idSchema,
    isLinkable: z.boolean().meta({ description: 'Whether the member is active and has never had a login.' }),
    branchNames: z.array(z.string()),
    joinedDate: dateSchema,
    removedDate: dateSchema.nullable(),
    details: personalDetailsSchema
      .nullable()
      .meta({ description: "Null without `staff.view`, except on one's own profile." }),
    canEditDetails: z.boolean(),
    canEditAccess: z.boolean(),
    canRemove: z.boolean(),
    canReinstate: z.boolean(),
    canIssuePersonalCode: z.boolean(),
    canIssueResetCode: z.boolean(),
  })
  .meta({ id: 'MemberProfile' });

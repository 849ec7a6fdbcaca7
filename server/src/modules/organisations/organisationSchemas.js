import { z } from 'zod';
import { holidayRegionEnum } from '../../db/schema/organisations.js';
import { nameSchema } from '../../lib/schemas.js';
import { branchBodySchema } from '../branches/branchSchemas.js';
import { CURRENCIES } from './organisationOptions.js';

const CHOICE_MESSAGE = 'Choose one from the list.';

const timezoneSchema = z.string(CHOICE_MESSAGE).max(64, CHOICE_MESSAGE);

export const organisationBodySchema = z
  .object({
    name: nameSchema,
    timezone: timezoneSchema,
    holidayRegion: z.enum(holidayRegionEnum.enumValues, CHOICE_MESSAGE),
    leaveYearStartMonth: z.int(CHOICE_MESSAGE).min(1, CHOICE_MESSAGE).max(12, CHOICE_MESSAGE),
    currency: z.enum(CURRENCIES, CHOICE_MESSAGE),
  })
  .meta({ id: 'OrganisationBody' });

export const newOrganisationBodySchema = organisationBodySchema
  .partial({ currency: true })
  .extend({ branch: branchBodySchema })
  .meta({ id: 'NewOrganisationBody' });

export const organisationSchema = organisationBodySchema
  .extend({ canChangeTimezone: z.boolean() })
  .meta({ id: 'Organisation' });

export const organisationOptionsQuerySchema = z.object({ deviceTimezone: timezoneSchema.optional() });

const optionsSchema = z.array(z.object({ value: z.string(), label: z.string() }));

export const organisationOptionsSchema = z
  .object({
    defaultTimezone: z.string().meta({ description: 'The supported name of `deviceTimezone`.' }),
    timezones: optionsSchema,
    holidayRegions: optionsSchema,
    currencies: optionsSchema,
  })
  .meta({ id: 'OrganisationOptions' });

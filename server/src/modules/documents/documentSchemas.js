import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, nameSchema } from '../../lib/schemas.js';
import { fileSchema } from '../files/fileSchemas.js';

export const documentBodySchema = z
  .object({ title: nameSchema, fileId: idSchema })
  .meta({ id: 'DocumentBody' });

export const documentSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    file: fileSchema,
    uploadedAt: instantSchema,
    uploadedDate: dateSchema,
    canDelete: z.boolean(),
  })
  .meta({ id: 'Document' });

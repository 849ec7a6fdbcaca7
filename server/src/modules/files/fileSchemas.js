import { z } from 'zod';
import { idSchema } from '../../lib/schemas.js';
import { CONTENT_TYPES } from './fileRules.js';

const binarySchema = { type: 'string', format: 'binary' };

export const fileSchema = z
  .object({ id: idSchema, name: z.string(), contentType: z.enum(CONTENT_TYPES) })
  .meta({ id: 'File' });

export const uploadRequestBody = {
  required: true,
  content: {
    'multipart/form-data': {
      schema: { type: 'object', required: ['file'], properties: { file: binarySchema } },
    },
  },
};

export const downloadResponse = {
  content: Object.fromEntries(CONTENT_TYPES.map((contentType) => [contentType, { schema: binarySchema }])),
};

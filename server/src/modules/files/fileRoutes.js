import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { downloadResponse, fileSchema, uploadRequestBody } from './fileSchemas.js';
import { getFileWithContent, storeFile } from './fileService.js';
import { parseUpload } from './parseUpload.js';

export function registerFileRoutes(router, context) {
  router.post(
    '/files',
    defineOperation({
      operationId: 'uploadFile',
      summary: 'Upload a JPEG, PNG or PDF, which is deleted unless a record attaches it within a day',
      requestBody: uploadRequestBody,
      responses: { 201: fileSchema },
    }),
    parseUpload,
    async (req, res) => {
      const upload = { name: req.file.originalname, content: req.file.buffer };
      res.status(201).json(await storeFile(context, req.actor, upload));
    },
  );

  router.get(
    '/files/:id',
    defineOperation({
      operationId: 'downloadFile',
      summary: 'Download a file of a record that the caller can see',
      params: idParamsSchema,
      responses: { 200: downloadResponse },
    }),
    async (req, res) => {
      const { name, contentType, content } = await getFileWithContent(
        context,
        req.actor,
        req.input.params.id,
      );
      res.attachment(name).type(contentType).send(content);
    },
  );
}

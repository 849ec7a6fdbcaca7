import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { documentBodySchema, documentSchema } from './documentSchemas.js';
import { createDocument, deleteDocument, listDocuments } from './documentService.js';

export function registerDocumentRoutes(router, context) {
  router.get(
    '/members/:id/documents',
    defineOperation({
      operationId: 'listDocuments',
      summary: "List a member's documents, oldest first",
      params: idParamsSchema,
      responses: { 200: z.array(documentSchema) },
    }),
    async (req, res) => {
      res.json(await listDocuments(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/members/:id/documents',
    defineOperation({
      operationId: 'createDocument',
      summary: "Add an uploaded file to a member's documents",
      params: idParamsSchema,
      body: documentBodySchema,
      responses: { 201: documentSchema },
    }),
    async (req, res) => {
      res.status(201).json(await createDocument(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.delete(
    '/documents/:id',
    defineOperation({
      operationId: 'deleteDocument',
      summary: 'Delete a document and its file',
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await deleteDocument(context, req.actor, req.input.params.id);
      res.status(204).end();
    },
  );
}

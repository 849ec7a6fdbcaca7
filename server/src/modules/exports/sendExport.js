import { z } from 'zod';
import { renderCsv } from './csvRenderer.js';
import { renderHtml } from './htmlRenderer.js';

const RENDERERS_BY_FORMAT = { csv: renderCsv, html: renderHtml };

export const exportFormatSchema = z
  .enum(Object.keys(RENDERERS_BY_FORMAT), 'Choose a file format.')
  .default('csv')
  .meta({ description: '`html` is a page that the app prints to PDF.' });

export const EXPORT_RESPONSE = {
  content: { 'text/csv': { schema: z.string() }, 'text/html': { schema: z.string() } },
};

/** Sends an `ExportDocument` in the `format` of the request's query. */
export function sendExport(req, res, document) {
  const { format } = req.input.query;
  res
    .attachment(`${document.fileName}.${format}`)
    .send(RENDERERS_BY_FORMAT[format](document, req.actor.organisation.name));
}

import { files } from '../../src/db/schema/files.js';
import { insertRow } from './rows.js';

export const PDF_CONTENT = Buffer.from('%PDF-1.4\nconfidential content\n%%EOF\n');

/** Inserts a PDF that `uploader` has uploaded. It is unattached unless `overrides` has `kind` and `membershipId`. */
export function createUploadedFile(team, uploader, overrides) {
  return insertRow(team.server, files, {
    orgId: team.organisation.id,
    uploaderId: uploader.id,
    name: 'Scan.pdf',
    contentType: 'application/pdf',
    content: PDF_CONTENT,
    createdAt: team.server.context.getCurrentTime(),
    ...overrides,
  });
}

import { documents } from '../../src/db/schema/documents.js';
import { createUploadedFile } from './files.js';
import { insertRow } from './rows.js';

/** Inserts a document of `team.staff` that `uploader` added. */
export async function createDocument(team, uploader = team.owner) {
  const membershipId = team.staff.id;
  const file = await createUploadedFile(team, uploader, { kind: 'document', membershipId });
  return insertRow(team.server, documents, {
    membershipId,
    title: 'Employment contract',
    fileId: file.id,
    uploadedAt: file.createdAt,
  });
}

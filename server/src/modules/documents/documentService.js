import { and, eq, getTableColumns } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { documents } from '../../db/schema/documents.js';
import { files } from '../../db/schema/files.js';
import { runTransaction } from '../../db/transaction.js';
import { ApiError, createForbiddenError, createNotFoundError } from '../../lib/errors.js';
import { canDecideForMember, requireViewPermission } from '../../lib/permissions.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { attachFile, deleteFile, fileColumns } from '../files/fileService.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { getMember } from '../members/memberLookup.js';

const MAX_DOCUMENT_COUNT = 100;

/** Of those who can see a document, its uploader and the editors of the member's profile can delete it. */
const canDeleteDocument = (actor, member, { uploaderId }) =>
  uploaderId === actor.membershipId || canDecideForMember(actor, 'rota.edit', member);

async function getVisibleMember(context, actor, membershipId) {
  const member = await getMember(context, actor, membershipId);
  requireViewPermission(actor, 'staff.view', member);
  return member;
}

function selectDocuments(context, actor, condition) {
  return context.db
    .select({ ...getTableColumns(documents), file: fileColumns, uploaderId: files.uploaderId })
    .from(documents)
    .innerJoin(files, eq(files.id, documents.fileId))
    .where(and(eq(files.orgId, actor.orgId), condition))
    .orderBy(documents.uploadedAt, documents.title);
}

function describeDocument(actor, member, document) {
  const { id, title, file, uploadedAt } = document;
  const uploadedDate = toLocalDate(uploadedAt, actor.organisation.timezone);
  return { id, title, file, uploadedAt, uploadedDate, canDelete: canDeleteDocument(actor, member, document) };
}

export async function listDocuments(context, actor, membershipId) {
  const member = await getVisibleMember(context, actor, membershipId);
  const rows = await selectDocuments(context, actor, eq(documents.membershipId, membershipId));
  return rows.map((document) => describeDocument(actor, member, document));
}

export function createDocument(context, actor, membershipId, { title, fileId }) {
  return runTransaction(context, async (tx) => {
    const member = await getVisibleMember(tx, actor, membershipId);
    await lockMemberships(tx, [membershipId]);
    if ((await tx.db.$count(documents, eq(documents.membershipId, membershipId))) >= MAX_DOCUMENT_COUNT) {
      throw new ApiError(
        400,
        'too_many_documents',
        `A profile holds up to ${MAX_DOCUMENT_COUNT} documents. Delete one first.`,
      );
    }

    const file = await attachFile(tx, actor, fileId, { kind: 'document', membershipId });
    const [document] = await tx.db
      .insert(documents)
      .values({ membershipId, title, fileId, uploadedAt: tx.getCurrentTime() })
      .returning();
    broadcastToManagers(tx, actor.orgId, ['documents'], [membershipId]);
    return describeDocument(actor, member, { ...document, file, uploaderId: actor.membershipId });
  });
}

export function deleteDocument(context, actor, documentId) {
  return runTransaction(context, async (tx) => {
    const [document] = await selectDocuments(tx, actor, eq(documents.id, documentId));
    if (!document) throw createNotFoundError('document');
    const member = await getVisibleMember(tx, actor, document.membershipId);
    if (!canDeleteDocument(actor, member, document)) throw createForbiddenError();

    await tx.db.delete(documents).where(eq(documents.id, documentId));
    await deleteFile(tx, document.fileId);
    broadcastToManagers(tx, actor.orgId, ['documents'], [member.id]);
  });
}

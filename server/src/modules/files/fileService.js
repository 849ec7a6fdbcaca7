import { and, eq, isNull, lt } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import { files } from '../../db/schema/files.js';
import { memberships } from '../../db/schema/memberships.js';
import {
  ApiError,
  createConflictError,
  createForbiddenError,
  createNotFoundError,
  createValidationError,
} from '../../lib/errors.js';
import { addMinutes } from '../../lib/timeZones.js';
import { buildFileName, canViewFile, CONTENT_TYPES } from './fileRules.js';

const MAX_UNATTACHED_FILE_COUNT = 50;
const UNATTACHED_RETENTION_MINUTES = 24 * 60;

/** The columns of `fileSchema`. */
export const fileColumns = { id: files.id, name: files.name, contentType: files.contentType };

async function requireUploadQuota(context, actor) {
  const unattachedCount = await context.db.$count(
    files,
    and(eq(files.uploaderId, actor.membershipId), isNull(files.kind)),
  );
  if (unattachedCount >= MAX_UNATTACHED_FILE_COUNT) {
    const message = `You've uploaded ${MAX_UNATTACHED_FILE_COUNT} files without saving them, which is the limit for a day.`;
    throw new ApiError(429, 'too_many_uploads', message);
  }
}

/** Stores an unattached file. Its type comes from its content, never from its name or declared type. */
export async function storeFile(context, actor, { name, content }) {
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  if (!CONTENT_TYPES.includes(fileType?.mime)) {
    throw createValidationError({ file: 'Choose a photo (JPEG or PNG) or a PDF.' });
  }
  await requireUploadQuota(context, actor);

  const [file] = await context.db
    .insert(files)
    .values({
      orgId: actor.orgId,
      uploaderId: actor.membershipId,
      name: buildFileName(name, fileType.ext),
      contentType: fileType.mime,
      content,
      createdAt: context.getCurrentTime(),
    })
    .returning(fileColumns);
  return file;
}

export async function getFileWithContent(context, actor, fileId) {
  const [file] = await context.db
    .select({
      ...fileColumns,
      content: files.content,
      kind: files.kind,
      uploaderId: files.uploaderId,
      member: { id: memberships.id, branchIds: memberships.branchIds },
    })
    .from(files)
    .leftJoin(memberships, eq(memberships.id, files.membershipId))
    .where(and(eq(files.id, fileId), eq(files.orgId, actor.orgId)));
  if (!file) throw createNotFoundError('file');
  if (!canViewFile(actor, file)) throw createForbiddenError();
  return file;
}

/**
 * Attaches a file that `actor` uploaded to a record about `membershipId`, and returns it as `fileSchema`.
 * A file is attached once, so a repeated submission gives 409 instead of a second record.
 *
 * @param {{ kind: 'receipt' | 'fitNote' | 'document', membershipId: string }} attachment
 */
export async function attachFile(tx, actor, fileId, { kind, membershipId }) {
  const isOwnUpload = and(eq(files.id, fileId), eq(files.uploaderId, actor.membershipId));
  const [file] = await tx.db
    .update(files)
    .set({ kind, membershipId })
    .where(and(isOwnUpload, isNull(files.kind)))
    .returning(fileColumns);
  if (file) return file;

  if ((await tx.db.$count(files, isOwnUpload)) === 0) throw createNotFoundError('file');
  throw createConflictError('file_already_attached', 'This has already been saved.');
}

export async function deleteFile(tx, fileId) {
  await tx.db.delete(files).where(eq(files.id, fileId));
}

/** Deletes the uploads of abandoned forms. */
export async function deleteUnattachedFiles(context) {
  const cutoffTime = addMinutes(context.getCurrentTime(), -UNATTACHED_RETENTION_MINUTES);
  await context.db.delete(files).where(and(isNull(files.kind), lt(files.createdAt, cutoffTime)));
}

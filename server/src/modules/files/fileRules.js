import { canViewMemberRecords } from '../../lib/permissions.js';
import { canViewSickness } from '../absences/absenceRules.js';

export const CONTENT_TYPES = ['image/jpeg', 'image/png', 'application/pdf'];

// At 4 bytes a character this fits the 255-byte file name limit of a phone's file system.
const MAX_STEM_LENGTH = 60;

const VIEW_RULES_BY_KIND = {
  receipt: (actor, member) => canViewMemberRecords(actor, 'expense.approve', member),
  document: (actor, member) => canViewMemberRecords(actor, 'staff.view', member),
  fitNote: canViewSickness,
};

/** An attached file is visible to whoever can see its record. An unattached one is visible to its uploader. */
export function canViewFile(actor, { kind, member, uploaderId }) {
  return kind ? VIEW_RULES_BY_KIND[kind](actor, member) : uploaderId === actor.membershipId;
}

/** React Native percent-encodes a file name. Other clients do not, and can send a literal `%`. */
function decodeFileName(uploadedName) {
  try {
    return decodeURIComponent(uploadedName);
  } catch {
    return uploadedName;
  }
}

/** Returns a name that is safe on any file system, with the `extension` of the detected content type. */
export function buildFileName(uploadedName, extension) {
  const stem = decodeFileName(uploadedName)
    .normalize()
    .replace(/\.[a-z]{2,4}$/i, '')
    .replace(/[^\p{L}\p{M}\p{N}()'_-]+/gu, ' ');
  return `${[...stem].slice(0, MAX_STEM_LENGTH).join('').trim() || 'File'}.${extension}`;
}

import { randomUUID } from 'node:crypto';
import { documents } from '../../src/db/schema/documents.js';
import { files } from '../../src/db/schema/files.js';
import { addDays } from '../../src/lib/dates.js';
import { toInstant } from '../../src/lib/timeZones.js';
import { buildTextPdf } from './sampleFiles/textPdf.js';

const DOCUMENTS = [
  {
    title: 'Employment contract',
    daysAgo: 590,
    memberKeys: ['daniel', 'priya', 'tom', 'amara', 'leah', 'sam', 'hana'],
  },
  { title: 'Pharmacist registration', daysAgo: 160, memberKeys: ['grace', 'daniel', 'priya', 'sam'] },
  { title: 'First aid certificate', daysAgo: 5, memberKeys: ['priya', 'tom'] },
];

function buildRows(demo, { title, daysAgo }, member) {
  const { id: orgId, name, timezone } = demo.organisation;
  const uploadedAt = toInstant(addDays(demo.today, -daysAgo), '11:20', timezone);
  const file = {
    ...buildTextPdf(title, [name, `Payroll number ${member.payrollNumber}`, 'This is a sample document.']),
    id: randomUUID(),
    orgId,
    uploaderId: demo.members.grace.id,
    kind: 'document',
    membershipId: member.id,
    createdAt: uploadedAt,
  };
  return { file, document: { membershipId: member.id, title, fileId: file.id, uploadedAt } };
}

export async function seedDocuments(tx, demo) {
  const rows = DOCUMENTS.flatMap((template) =>
    template.memberKeys.map((memberKey) => buildRows(demo, template, demo.members[memberKey])),
  );
  await tx.db.insert(files).values(rows.map(({ file }) => file));
  await tx.db.insert(documents).values(rows.map(({ document }) => document));
}

import { randomUUID } from 'node:crypto';
import { expenses } from '../../src/db/schema/expenses.js';
import { files } from '../../src/db/schema/files.js';
import { addDays } from '../../src/lib/dates.js';
import { toInstant } from '../../src/lib/timeZones.js';
import { buildReceiptImage } from './sampleFiles/receiptImage.js';

const REJECTION_REASON = 'Lunch is only covered on training days.';

// Columns: member, days ago, amount, category, status, merchant, item, note.
const EXPENSES = [
  ['daniel', 1, 18.4, 'travel', 'pending', 'Minster Cabs', 'Taxi fare', 'Taxi to the wholesaler'],
  ['priya', 2, 12.6, 'supplies', 'pending', 'Ouse Stationers', 'Label rolls', 'Labels for the dispensary'],
  ['amara', 4, 24.99, 'uniform', 'pending', 'Ebor Workwear', 'Tunic', 'Replacement tunic'],
  ['priya', 6, 45, 'training', 'approved', 'Vale Training', 'First aid', 'First aid refresher'],
  ['tom', 8, 6.8, 'travel', 'approved', 'Castle Car Park', 'Parking 4 h', 'Parking for deliveries'],
  ['priya', 13, 9.35, 'meals', 'rejected', 'Shambles Deli', 'Lunch', 'Lunch at Station Road'],
  ['priya', 41, 14.2, 'travel', 'approved', 'City Rail', 'Day return', 'Train to the flu clinic'],
];

function buildRows(demo, [memberKey, daysAgo, amount, category, status, merchant, item, note]) {
  const { id: orgId, timezone, currency } = demo.organisation;
  const membershipId = demo.members[memberKey].id;
  const date = addDays(demo.today, -daysAgo);
  const sharedValues = { orgId, membershipId, createdAt: toInstant(date, '17:40', timezone) };

  const receipt = {
    ...sharedValues,
    ...buildReceiptImage({ merchant, item, date, amount }),
    id: randomUUID(),
    kind: 'receipt',
    uploaderId: membershipId,
  };
  const expense = {
    ...sharedValues,
    date,
    amount,
    currency,
    category,
    note,
    status,
    receiptFileId: receipt.id,
    payDate: status === 'approved' ? date : null,
    reason: status === 'rejected' ? REJECTION_REASON : null,
    ...(status !== 'pending' && {
      deciderId: demo.members.daniel.id,
      decidedAt: toInstant(addDays(date, 1), '10:15', timezone),
    }),
  };
  return { receipt, expense };
}

export async function seedExpenses(tx, demo) {
  const rows = EXPENSES.map((columns) => buildRows(demo, columns));
  await tx.db.insert(files).values(rows.map(({ receipt }) => receipt));
  await tx.db.insert(expenses).values(rows.map(({ expense }) => expense));
}

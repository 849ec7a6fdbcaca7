import { randomUUID } from 'node:crypto';
import { tasks } from '../../src/db/schema/tasks.js';
import { addDays } from '../../src/lib/dates.js';
import { toInstant } from '../../src/lib/timeZones.js';

// `dayOffset` is the deadline in days from today. The first `doneCount` of `items` are ticked.
const TASKS = [
  {
    title: 'Controlled drugs balance check',
    owner: 'priya',
    author: 'daniel',
    dayOffset: 0,
    time: '17:00',
    items: [
      'Count the cabinet',
      'Compare with the register',
      'Set expired stock aside',
      'Sign the weekly log',
    ],
    doneCount: 1,
  },
  { title: 'Order flu vaccines', owner: 'priya', author: 'priya', dayOffset: 0, time: '14:00' },
  {
    title: 'Date-check the cough and cold shelves',
    owner: 'tom',
    author: 'daniel',
    dayOffset: -1,
    time: '17:00',
    items: ['Syrups', 'Lozenges', 'Nasal sprays'],
    doneCount: 2,
  },
  {
    title: 'Change the window display',
    owner: 'leah',
    author: 'daniel',
    dayOffset: 2,
    time: '12:00',
    items: ['Take down the old posters', 'Put up the travel health display'],
  },
  { title: 'Book the fridge service', owner: 'daniel', author: 'grace', dayOffset: 9, time: '17:00' },
  { title: 'Return the recalled inhalers', owner: 'hana', author: 'sam', dayOffset: 1, time: '11:00' },
  {
    title: 'Test the fire alarm',
    owner: 'marcus',
    author: 'daniel',
    dayOffset: -3,
    time: '12:00',
    isDone: true,
  },
  {
    title: 'Send the prescription bundle',
    owner: 'priya',
    author: 'grace',
    dayOffset: -5,
    time: '17:00',
    isDone: true,
  },
];

export async function seedTasks(tx, demo) {
  const { id: orgId, timezone } = demo.organisation;
  const getInstant = (dayOffset, time) => toInstant(addDays(demo.today, dayOffset), time, timezone);

  const rows = TASKS.map(({ title, owner, author, dayOffset, time, items = [], doneCount = 0, isDone }) => {
    const { id: ownerId, branchIds } = demo.members[owner];
    return {
      orgId,
      title,
      ownerId,
      branchId: branchIds[0],
      authorId: demo.members[author].id,
      deadline: getInstant(dayOffset, time),
      checklist: items.map((text, index) => ({ id: randomUUID(), text, done: index < doneCount })),
      createdAt: getInstant(Math.min(dayOffset, 0) - 2, '09:30'),
      ...(isDone && { status: 'done', completedAt: getInstant(dayOffset, '10:15'), completedById: ownerId }),
    };
  });
  await tx.db.insert(tasks).values(rows);
}

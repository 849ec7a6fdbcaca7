import { createCoverRule } from '../../server/test/factories/cover.js';
import { createPublishedShift } from '../../server/test/factories/shifts.js';
import { createBranch, createMember } from '../../server/test/factories/teams.js';
import { expect, test } from '../support/fixtures.js';
import { getText, pressButton } from '../support/interactions.js';

test(
  "clears a sick pharmacist's gap when a colleague from another branch claims the offer",
  { tag: '@cover' },
  async ({ team, openDevice }) => {
    const pharmacistTimes = { label: 'Pharmacist', startTime: '12:00', endTime: '18:00' };
    const pharmacist = await createMember(team, { name: 'Priya Nair', roleLabels: ['Pharmacist'] });
    const colleague = await createMember(team, {
      name: 'Sam Okoro',
      roleLabels: ['Pharmacist'],
      branchIds: [(await createBranch(team)).id],
    });
    await createCoverRule(team, { ...pharmacistTimes, weekdays: [2] });
    await createPublishedShift(team, { ...pharmacistTimes, membershipId: pharmacist.id, date: '2027-01-12' });
    const managerPage = await openDevice(team.owner, '/actions');
    const colleaguePage = await openDevice(colleague);
    const pharmacistPage = await openDevice(pharmacist, '/leave');

    await pressButton(pharmacistPage, 'Report sick');
    await pressButton(pharmacistPage, 'Tell my managers');
    await expect(getText(managerPage, 'No pharmacist 12:00 – 18:00')).toBeVisible();
    await pressButton(managerPage, /^Find cover/);
    await pressButton(managerPage, /^Offer to/);
    await pressButton(colleaguePage, /^Claim Tue 12 Jan/);
    await pressButton(colleaguePage, 'Claim shift');

    await expect(getText(managerPage, 'Sam Okoro is working this shift.')).toBeVisible();
    await pressButton(managerPage, 'Done');
    await expect(managerPage.getByText('No pharmacist 12:00 – 18:00')).toHaveCount(0);
  },
);

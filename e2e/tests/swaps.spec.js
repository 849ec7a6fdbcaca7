import { createExchangeShifts } from '../../server/test/factories/swaps.js';
import { listAssigneeIds } from '../../server/test/support/shiftAssignees.js';
import { expect, test } from '../support/fixtures.js';
import { getControl, pressButton } from '../support/interactions.js';

test(
  'exchanges the owners of two shifts when the colleague accepts',
  { tag: '@acceptance-10' },
  async ({ server, team, openDevice }) => {
    const { colleague, fromShift, toShift } = await createExchangeShifts(team);
    const requesterPage = await openDevice(team.staff);
    const colleaguePage = await openDevice(colleague);

    await pressButton(requesterPage, /^Wed.*13/i);
    await pressButton(requesterPage, 'Swap');
    await pressButton(requesterPage, /^Thu 14 Jan.*Amara Osei/);
    await pressButton(requesterPage, 'Send offer');
    await pressButton(colleaguePage, /^Swap with Tom/);
    await pressButton(colleaguePage, 'Accept');

    await expect(getControl(requesterPage, 'heading', 'Amara Osei')).toBeVisible();
    expect(await listAssigneeIds(server, fromShift.id)).toEqual([colleague.id, colleague.id]);
    expect(await listAssigneeIds(server, toShift.id)).toEqual([team.staff.id, team.staff.id]);
  },
);

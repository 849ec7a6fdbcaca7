import { screen } from '@testing-library/react-native';
import { buildManagerProfile } from '../factories/profiles';
import { buildAmendment, buildTimeEntry } from '../factories/timeEntries';
import { fillField, pickDateTime, pressButton } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

function openEntry(overrides, profile) {
  apiMock.onGet('/time-entries/entry-1').reply(200, buildTimeEntry(overrides));
  return renderApp({ profile, path: '/time-entries/entry-1' });
}

it('requests an amendment with local times and a suggested break', async () => {
  apiMock.onPost('/amendments').reply(201, buildAmendment());
  await openEntry({ canRequestAmendment: true });
  await pressButton('Request amendment');
  await pressButton('Add a break');
  await pickDateTime('Finish', '18:30');
  await fillField('Reason', 'Stocktake');

  await pressButton('Send request');

  expect(listRequestBodies('post', '/amendments')).toMatchObject([
    {
      timeEntryId: 'entry-1',
      date: '2027-01-11',
      endTime: '18:30',
      breaks: [{ startTime: '13:00', endTime: '13:30' }],
    },
  ]);
});

it("sends a correction with the entry's version, and shows a break's field error", async () => {
  apiMock.onPut('/time-entries/entry-1').reply(400, {
    code: 'validation_failed',
    message: 'Refused.',
    fieldErrors: { 'breaks.0.endTime': 'End the break during the shift.' },
  });
  await openEntry({ canCorrect: true, version: 3 }, buildManagerProfile());
  await pressButton('Edit times');
  await pressButton('Add a break');

  await pressButton('Save and approve');

  expect(listRequestBodies('put', '/time-entries/entry-1')).toMatchObject([{ version: 3 }]);
  expect(await screen.findByText('End the break during the shift.')).toBeVisible();
});

it('offers no change to an entry in a locked pay period', async () => {
  await openEntry({ isLocked: true });

  expect(await screen.findByText(/This entry can't be changed/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Request amendment' })).toBeNull();
});

it('shows the change in paid time, and the refusal of an approval', async () => {
  apiMock.onGet('/amendments/amendment-1').reply(200, buildAmendment({ canDecide: true }));
  apiMock
    .onPost('/amendments/amendment-1/approve')
    .reply(409, { code: 'entry_overlap', message: 'That overlaps.' });
  await renderApp({ profile: buildManagerProfile(), path: '/amendments/amendment-1' });

  await pressButton('Approve');

  expect(screen.getByText('+1 h 30 min')).toBeVisible();
  expect(await screen.findByText('That overlaps.')).toBeOnTheScreen();
});

it('filters Today by the pressed count', async () => {
  const shift = { id: 'shift-1', startTime: '09:30', endTime: '17:00' };
  const row = {
    branchId: 'branch-1',
    sinceDate: '2027-01-12',
    sinceTime: '09:30',
    lateMinutes: 0,
    shift,
    entryId: null,
  };
  apiMock.onGet('/time/today').reply(200, [
    { ...row, membershipId: 'member-2', name: 'Tom Hale', status: 'late', lateMinutes: 11 },
    { ...row, membershipId: 'member-3', name: 'Leah Brooks', status: 'working' },
  ]);
  await renderApp({ profile: buildManagerProfile(), path: '/team' });

  await pressButton('Late, 1');

  expect(screen.getByText('11 min late')).toBeVisible();
  expect(screen.queryByText('Leah Brooks')).toBeNull();
});

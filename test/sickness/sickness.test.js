import { screen } from '@testing-library/react-native';
import { buildSicknessEpisode } from '../factories/absences';
import { fillField, pickDateTime, pressButton, setOnline } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

const SICKNESS_URL = '/members/member-1/sickness';

describe('sickness report', () => {
  beforeEach(async () => {
    apiMock.onPost(SICKNESS_URL).reply(201, buildSicknessEpisode());
    await renderApp({ path: '/leave' });
    await pressButton('Report sick');
  });

  it("defaults to the organisation's current date", async () => {
    await pressButton('Tell my managers');

    expect(listRequestBodies('post', SICKNESS_URL)).toEqual([
      { startDate: '2027-01-12', endDate: '2027-01-12', notes: '' },
    ]);
  });

  it('sends a null end date when the last day is cleared', async () => {
    await pressButton('Clear Last day off');

    await pressButton('Tell my managers');

    expect(listRequestBodies('post', SICKNESS_URL)).toMatchObject([{ endDate: null }]);
  });

  it('moves the end date forward with a later start date', async () => {
    await pickDateTime('First day off', '2027-01-13');

    await pressButton('Tell my managers');

    expect(listRequestBodies('post', SICKNESS_URL)).toMatchObject([
      { startDate: '2027-01-13', endDate: '2027-01-13' },
    ]);
  });

  it('keeps the note and sends nothing while offline', async () => {
    await fillField('Note (optional)', 'Migraine');
    await setOnline(false);

    await pressButton('Tell my managers');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Migraine');
    expect(listRequestBodies('post', SICKNESS_URL)).toEqual([]);
  });
});

it("links a due fit note to the member's episode, without the manager's actions", async () => {
  const episode = buildSicknessEpisode({
    startDate: '2027-01-05',
    fitNoteDate: '2027-01-12',
    isFitNoteDue: true,
  });
  apiMock.onGet(SICKNESS_URL).reply(200, { items: [episode], nextCursor: null });
  apiMock.onGet('/sickness/episode-1').reply(200, episode);
  await renderApp({ path: '/leave' });

  await pressButton('View');

  expect(await screen.findByText('Needed from Tue 12 Jan, the eighth day')).toBeVisible();
  expect(screen.queryAllByRole('button', { name: /Record return|Edit notes|Remove record/ })).toEqual([]);
});

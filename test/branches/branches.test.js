import { act, screen } from '@testing-library/react-native';
import { buildBranch, buildOwnerProfile } from '../factories/profiles';
import { getFakeSocket } from '../fakes/socket';
import { fillField, pressButton } from '../support/interactions';
import { apiMock, renderApp } from '../support/renderApp';

const profile = buildOwnerProfile();

describe('branch list', () => {
  it('loads after Retry when the first request fails', async () => {
    apiMock
      .onGet('/branches')
      .networkErrorOnce()
      .onGet('/branches')
      .reply(200, [buildBranch({ name: 'Market Square' })]);
    await renderApp({ profile, path: '/branches' });

    await pressButton('Retry');

    expect(await screen.findByText('Market Square')).toBeVisible();
  });

  it('refetches when the socket reports a change', async () => {
    apiMock
      .onGet('/branches')
      .replyOnce(200, [])
      .onGet('/branches')
      .reply(200, [buildBranch({ name: 'Market Square' })]);
    await renderApp({ profile, path: '/branches' });

    await act(async () => getFakeSocket().emit('change', { topics: ['organisation'] }));

    expect(await screen.findByText('Market Square')).toBeVisible();
  });
});

describe('branch form', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ profile, path: '/branches/new' });
  });

  it('fills the coordinates from the device position', async () => {
    await pressButton('Use my location');

    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-1.08150');
  });

  it('links to the system settings when location permission is denied', async () => {
    services.location.getCurrentPosition.mockResolvedValue({ status: 'denied' });
    await pressButton('Use my location');

    await pressButton('Settings');

    expect(services.openSettings).toHaveBeenCalled();
  });

  it("shows the server's field error", async () => {
    apiMock
      .onPost('/branches')
      .reply(409, { code: 'branch_name_taken', message: 'Refused.', fieldErrors: { name: 'Name in use.' } });
    await fillField('Branch name', 'High Street');

    await pressButton('Save branch');

    expect(await screen.findByText('Name in use.')).toBeVisible();
  });

  it('asks for confirmation before discarding typed text', async () => {
    await fillField('Branch name', 'Market Square');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });
});

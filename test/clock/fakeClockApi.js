import { buildTimeEntry } from '../factories/timeEntries';
import { advanceTime, pressButton } from '../support/interactions';
import { apiMock } from '../support/renderApp';

const EVENT_URL = /^\/time\//;

/** Serves the clock state and accepts each event. A test replaces `handleEvent` to simulate a failure. */
export function createFakeClockApi() {
  const api = {
    state: { entries: [], shifts: [], branches: [] },
    acceptEvent({ url, data }) {
      const entry = buildTimeEntry({
        id: JSON.parse(data).entryId,
        date: '2027-01-12',
        startTime: '09:41',
        endTime: url === '/time/clock-out' ? '17:00' : null,
      });
      api.state.entries = [entry];
      return [200, entry];
    },
    handleEvent: (request) => api.acceptEvent(request),
  };
  apiMock.onGet('/time/clock').reply(() => [200, api.state]);
  apiMock.onPost(EVENT_URL).reply((request) => api.handleEvent(request));
  return api;
}

export function listSentEvents() {
  return apiMock.history.post
    .filter(({ url }) => EVENT_URL.test(url))
    .map(({ url, data }) => ({ url, ...JSON.parse(data) }));
}

/** Presses a clock button, and waits until the buttons accept the next tap. */
export async function pressClockButton(name) {
  await pressButton(name);
  await advanceTime(1000);
}

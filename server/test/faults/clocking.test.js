import { beforeEach, describe, expect, it } from 'vitest';
import { buildClockEvent, listStaffEntries } from '../factories/clockEvents.js';
import {
  blockWrites,
  createTeamAtRealTime,
  FAULTS,
  interruptRequest,
  startTeamProcess,
} from './faultInjection.js';

let team;
let serverProcess;
let clockEvent;

const sendClockIn = (targetProcess) =>
  targetProcess.createClient(team.staff).post('/time/clock-in', clockEvent);

beforeEach(async () => {
  team = await createTeamAtRealTime();
  serverProcess = await startTeamProcess(team);
  clockEvent = buildClockEvent(team);
});

describe.each(Object.entries(FAULTS))('with %s', (_description, injectFault) => {
  it('stores one entry when an interrupted clock-in is resent', async () => {
    const recoveredProcess = await interruptRequest({
      team,
      serverProcess,
      injectFault,
      tableName: 'time_entries',
      sendRequest: sendClockIn,
    });

    await sendClockIn(recoveredProcess);

    expect(await listStaffEntries(team)).toMatchObject([{ id: clockEvent.entryId }]);
  });

  it('keeps an acknowledged entry unchanged when its clock-in is resent', async () => {
    await sendClockIn(serverProcess);
    const [acknowledgedEntry] = await listStaffEntries(team);

    await sendClockIn(await injectFault(team, serverProcess));

    expect(await listStaffEntries(team)).toEqual([acknowledgedEntry]);
  });
});

it('finishes a request in progress before exiting on SIGTERM', async () => {
  const { waitUntilBlocked, unblockWrites } = await blockWrites(team, 'time_entries');
  const pendingResponse = sendClockIn(serverProcess);
  await waitUntilBlocked();

  const pendingExitCode = serverProcess.stopProcess('SIGTERM');
  unblockWrites();

  expect({ status: (await pendingResponse).status, exitCode: await pendingExitCode }).toEqual({
    status: 200,
    exitCode: 0,
  });
});

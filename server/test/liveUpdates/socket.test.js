import { io } from 'socket.io-client';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { runTransaction } from '../../src/db/transaction.js';
import {
  broadcastToManagers,
  broadcastToMembers,
  broadcastToOrganisation,
  disconnectMembers,
} from '../../src/modules/liveUpdates/broadcasts.js';
import { createMember, createTeam } from '../factories/teams.js';
import { createUserSession } from '../factories/users.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const { context } = server;
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const waitForEvent = (socket, eventName) => new Promise((resolve) => socket.once(eventName, resolve));

function openSocket(accessToken) {
  const socket = io(server.url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: { accessToken },
  });
  onTestFinished(() => socket.disconnect());
  return socket;
}

async function connectDevice({ tokens }) {
  const socket = openSocket(tokens.accessToken);
  const changes = [];
  socket.on('change', (change) => changes.push(change));
  await waitForEvent(socket, 'connect');
  return { socket, changes };
}

/** Returns the changes that `device` has received, once the broadcasts in progress have been delivered. */
async function flushChanges({ socket, changes }) {
  // The adapter emits locally after its NOTIFY query, and holds one connection for LISTEN.
  await expect
    .poll(() => context.pool.totalCount - context.pool.idleCount + context.pool.waitingCount, {
      timeout: 20_000,
    })
    .toBeLessThanOrEqual(1);
  const flushed = waitForEvent(socket, 'flush');
  context.socketServer.to(socket.id).emit('flush');
  await flushed;
  return changes;
}

describe('authentication', () => {
  it.each([undefined, 'invalid-token', { length: 1 }])('refuses the access token %j', async (accessToken) => {
    const error = await waitForEvent(openSocket(accessToken), 'connect_error');

    expect(error.message).toBe('unauthenticated');
  });

  it('refuses an expired access token', async () => {
    server.setCurrentTime('2027-01-12T10:00:00Z');

    const error = await waitForEvent(openSocket(team.staff.tokens.accessToken), 'connect_error');

    expect(error.message).toBe('unauthenticated');
  });
});

describe('change events', () => {
  it('carries only topics', async () => {
    const { socket } = await connectDevice(team.staff);
    const change = waitForEvent(socket, 'change');

    await team.owner.client.post('/branches', { name: 'Market Square' });

    expect(await change).toEqual({ topics: ['organisation'] });
  });

  it.each([
    [
      'the organisation',
      () => broadcastToOrganisation(context, team.organisation.id, ['rota']),
      ['manager', 'staff'],
    ],
    ['the managers', () => broadcastToManagers(context, team.organisation.id, ['time']), ['manager']],
    ['one member', () => broadcastToMembers(context, [team.staff.id], ['tasks']), ['staff']],
    ['an empty member list', () => broadcastToMembers(context, [], ['tasks']), []],
  ])('limits a broadcast to %s', async (_description, sendBroadcast, expectedRecipients) => {
    const devices = {
      manager: await connectDevice(team.manager),
      staff: await connectDevice(team.staff),
      pendingManager: await connectDevice(await createMember(team, { role: 'manager', status: 'pending' })),
      otherOwner: await connectDevice((await createTeam(server)).owner),
    };

    sendBroadcast();

    await Promise.all(Object.values(devices).map(flushChanges));
    expect(Object.keys(devices).filter((key) => devices[key].changes.length > 0)).toEqual(expectedRecipients);
  });

  it('emits nothing for a transaction that rolls back', async () => {
    const device = await connectDevice(team.staff);

    const transaction = runTransaction(context, async (tx) => {
      broadcastToMembers(tx, [team.staff.id], ['rota']);
      throw new Error('Rollback');
    });

    await expect(transaction).rejects.toThrow('Rollback');
    expect(await flushChanges(device)).toEqual([]);
  });
});

describe('disconnection', () => {
  it('disconnects only the device that signs out', async () => {
    const phone = await connectDevice(team.staff);
    const tablet = await connectDevice(await createUserSession(server, team.staff.userId));
    const reason = waitForEvent(phone.socket, 'disconnect');

    await server.anonymousClient.post('/auth/logout', { refreshToken: team.staff.tokens.refreshToken });

    expect(await reason).toBe('io server disconnect');
    await flushChanges(tablet);
    expect(tablet.socket.connected).toBe(true);
  });

  it('disconnects a member whose access changes', async () => {
    const { socket } = await connectDevice(team.staff);
    const reason = waitForEvent(socket, 'disconnect');

    disconnectMembers(context, [team.staff.id]);

    expect(await reason).toBe('io server disconnect');
  });
});

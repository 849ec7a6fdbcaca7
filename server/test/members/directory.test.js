import { beforeEach, describe, expect, it } from 'vitest';
import { buildShiftBody } from '../factories/shifts.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

async function listNames(caller) {
  const response = await caller.client.get('/members');
  return response.body.map(({ name }) => name);
}

describe('GET /members', () => {
  it('sorts by name, ignoring case and accents', async () => {
    await createMember(team, { name: 'Łukasz Wójcik' });
    await createMember(team, { name: 'élodie Roy' });

    expect(await listNames(team.staff)).toEqual([
      'élodie Roy',
      'Łukasz Wójcik',
      'Maya Patel',
      'Olivia Grant',
      'Tom Hale',
    ]);
  });

  it('includes former staff only for a caller who can open their profile', async () => {
    await createMember(team, { name: 'Ruth Adeyemi', status: 'removed', removedAt: new Date('2026-12-01') });

    expect(await listNames(team.manager)).toContain('Ruth Adeyemi');
    expect(await listNames(team.staff)).not.toContain('Ruth Adeyemi');
  });

  it('includes every branch for org.admin', async () => {
    await createMember(team, { name: 'Hana Cho', branchIds: [(await createBranch(team)).id] });

    expect(await listNames(team.owner)).toContain('Hana Cho');
  });
});

describe('POST /members', () => {
  const postNames = (names, path = '/members') =>
    team.manager.client.post(path, { names, branchIds: [team.branch.id] });

  it('creates active Staff members without accounts', async () => {
    const response = await postNames('1. Leah Brooks\r\n2. Marcus Bell\r\n');

    expect(response.body).toMatchObject([
      { name: 'Leah Brooks', status: 'active', roleName: 'Staff', hasAccount: false },
      { name: 'Marcus Bell', branchIds: [team.branch.id] },
    ]);
  });

  it('creates members who can be assigned a shift', async () => {
    const [member] = (await postNames('Leah Brooks')).body;

    const response = await team.manager.client.post(
      '/shifts',
      buildShiftBody(team, { membershipId: member.id }),
    );

    expect(response.status).toBe(201);
  });

  it('adds each name once when the request is sent twice concurrently', async () => {
    await Promise.all([postNames('Leah Brooks'), postNames('Leah Brooks')]);

    expect(await listNames(team.manager)).toEqual(['Leah Brooks', 'Maya Patel', 'Olivia Grant', 'Tom Hale']);
  });

  it('previews the result without adding anyone', async () => {
    const response = await postNames('Leah Brooks\nTom Hale', '/members/preview');

    expect(response.body).toEqual({
      names: ['Leah Brooks'],
      skippedLines: [{ lineNumber: 2, text: 'Tom Hale', reason: 'Already on the team.' }],
    });
    expect(await listNames(team.manager)).not.toContain('Leah Brooks');
  });

  it.each([
    ['no names', ' \n\t\n', 'Type or paste some names.'],
    ['501 lines', 'Leah Brooks\n'.repeat(501), 'Add 500 people or fewer at a time.'],
  ])('returns a field error for %s', async (_description, names, expectedMessage) => {
    const response = await postNames(names);

    expect(response.body.fieldErrors).toEqual({ names: expectedMessage });
  });
});

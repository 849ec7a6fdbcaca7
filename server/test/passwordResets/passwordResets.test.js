import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { memberships } from '../../src/db/schema/memberships.js';
import { PERMISSIONS } from '../../src/lib/permissions.js';
import { createJoinCode, redeemJoinCode } from '../factories/joinCodes.js';
import { createMember, createTeam } from '../factories/teams.js';
import { USER_PASSWORD } from '../factories/users.js';
import { setUpServer } from '../support/setUpServer.js';

const NEW_PASSWORD = randomUUID();

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const postResetCode = (issuer = team.owner) => issuer.client.post(`/members/${team.staff.id}/reset-code`);

const resetPassword = ({ email, code }) =>
  server.anonymousClient.post('/auth/reset-password', { email, code, password: NEW_PASSWORD });

const updateMembership = ({ id }, values) =>
  server.db.update(memberships).set(values).where(eq(memberships.id, id));

const INELIGIBLE_MEMBER_CASES = [
  ['is removed', () => updateMembership(team.staff, { status: 'removed' })],
  ['is pending', () => updateMembership(team.staff, { status: 'pending' })],
  ['is an Owner', () => updateMembership(team.staff, { roleId: team.roles.owner.id })],
  ['has no login', () => updateMembership(team.staff, { userId: null })],
  [
    'has a membership elsewhere',
    async () => redeemJoinCode(team.staff, await createJoinCode(await createTeam(server))),
  ],
];

describe('POST /members/:id/reset-code', () => {
  it('returns a code that expires in an hour', async () => {
    expect((await postResetCode()).body).toMatchObject({
      email: team.staff.email,
      localExpiry: { date: '2027-01-12', time: '10:41' },
    });
  });

  it('returns 403 for a caller who holds every flag but is not an Owner', async () => {
    const admin = await createMember(team, { permissions: PERMISSIONS });

    expect((await postResetCode(admin)).status).toBe(403);
  });

  it.each(INELIGIBLE_MEMBER_CASES)('returns 409 when the member %s', async (_description, applyChange) => {
    await applyChange();

    expect(await postResetCode()).toMatchObject({ status: 409, body: { code: 'reset_not_allowed' } });
  });
});

describe('POST /auth/reset-password', () => {
  let resetCode;

  beforeEach(async () => {
    resetCode = (await postResetCode()).body;
  });

  it('sets the password from a code in lower case', async () => {
    await resetPassword({ ...resetCode, code: resetCode.code.toLowerCase() });

    const response = await server.anonymousClient.post('/auth/login', {
      email: resetCode.email,
      password: NEW_PASSWORD,
    });

    expect(response.body.profile.membership.id).toBe(team.staff.id);
  });

  it('revokes the earlier access and refresh tokens', async () => {
    await resetPassword(resetCode);

    expect((await team.staff.client.get('/me')).status).toBe(401);
    expect((await server.anonymousClient.post('/auth/refresh', team.staff.tokens)).status).toBe(401);
  });

  it('accepts only one of two concurrent uses', async () => {
    const responses = await Promise.all([resetPassword(resetCode), resetPassword(resetCode)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  it("returns 404 for another account's email", async () => {
    expect((await resetPassword({ ...resetCode, email: team.owner.email })).status).toBe(404);
  });

  it.each(INELIGIBLE_MEMBER_CASES)(
    'returns 404 when the member now %s',
    async (_description, applyChange) => {
      await applyChange();

      expect((await resetPassword(resetCode)).status).toBe(404);
    },
  );

  it.each([
    ['the code expires', () => server.setCurrentTime(resetCode.expiresAt)],
    ['a newer code is issued', () => postResetCode()],
    ['the issuer is demoted', () => updateMembership(team.owner, { roleId: team.roles.manager.id })],
    [
      'the password is changed',
      () =>
        team.staff.client.put('/account/password', {
          currentPassword: USER_PASSWORD,
          newPassword: NEW_PASSWORD,
        }),
    ],
  ])('returns 404 after %s', async (_description, applyChange) => {
    await applyChange();

    expect((await resetPassword(resetCode)).status).toBe(404);
  });

  it('returns 429 for a valid code after 10 invalid codes', async () => {
    await Promise.all(Array.from({ length: 10 }, () => resetPassword({ ...resetCode, code: '00000000' })));

    expect((await resetPassword(resetCode)).status).toBe(429);
  });
});

describe('scripts/issueResetCode.js', () => {
  function runScript(email) {
    const { databaseUrl, jwtSecret } = server.context.config;
    const scriptPath = fileURLToPath(new URL('../../scripts/issueResetCode.js', import.meta.url));
    return promisify(execFile)(process.execPath, [scriptPath, email], {
      env: { DATABASE_URL: databaseUrl, JWT_SECRET: jwtSecret },
    });
  }

  it("prints a code that resets an Owner's password", async () => {
    // The script reads the system time.
    server.setCurrentTime(new Date().toISOString());
    const { email } = team.owner;

    const { stdout } = await runScript(email.toUpperCase());

    const [, code] = stdout.match(/: (\w{8})$/m);
    expect((await resetPassword({ email, code })).status).toBe(200);
  });

  it('exits with status 1 for an unknown email', async () => {
    await expect(runScript('nobody@example.com')).rejects.toMatchObject({
      code: 1,
      stderr: 'No account has the email nobody@example.com\n',
    });
  });
});

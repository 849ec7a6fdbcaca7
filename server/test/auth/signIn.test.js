import { describe, expect, it } from 'vitest';
import { createTeam } from '../factories/teams.js';
import { createUser, USER_PASSWORD } from '../factories/users.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

const postSignUp = (overrides) =>
  server.anonymousClient.post('/auth/signup', { name: 'Alex Morgan', password: USER_PASSWORD, ...overrides });
const postSignIn = (email, password = USER_PASSWORD) =>
  server.anonymousClient.post('/auth/login', { email, password });

describe('POST /auth/signup', () => {
  it('returns a profile without a membership', async () => {
    const response = await postSignUp({ email: 'new@example.com' });

    expect(response.body.profile).toMatchObject({ user: { email: 'new@example.com' }, membership: null });
  });

  it('returns 409 when the email exists in another case', async () => {
    const user = await createUser(server);

    const response = await postSignUp({ email: user.email.toUpperCase() });

    expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  it('returns a field error for a password under 8 characters', async () => {
    const response = await postSignUp({ email: 'short@example.com', password: '1234567' });

    expect(response.body.fieldErrors).toEqual({ password: 'Use at least 8 characters.' });
  });
});

describe('POST /auth/login', () => {
  it("selects the user's membership", async () => {
    const { staff } = await createTeam(server);

    const response = await postSignIn(staff.email);

    expect(response.body.profile.membership.id).toBe(staff.id);
  });

  it('ignores the case and surrounding spaces of the email', async () => {
    const user = await createUser(server);

    const response = await postSignIn(` ${user.email.toUpperCase()} `);

    expect(response.status).toBe(200);
  });

  it('accepts a password in another Unicode composition', async () => {
    await postSignUp({ email: 'accent@example.com', password: 'café au lait'.normalize('NFC') });

    const response = await postSignIn('accent@example.com', 'café au lait'.normalize('NFD'));

    expect(response.status).toBe(200);
  });

  it('returns the same 401 for a wrong password and an unknown email', async () => {
    const user = await createUser(server);

    const wrongPasswordResponse = await postSignIn(user.email, 'incorrect');
    const unknownEmailResponse = await postSignIn('unknown@example.com');

    expect(wrongPasswordResponse).toMatchObject({ status: 401, body: unknownEmailResponse.body });
  });

  it('verifies only 10 of 15 concurrent wrong passwords', async () => {
    const user = await createUser(server);

    const responses = await Promise.all(
      Array.from({ length: 15 }, () => postSignIn(user.email, 'incorrect')),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(5).fill(429),
    ]);
  });

  it('does not count successful sign-ins towards the limit', async () => {
    const user = await createUser(server);
    for (let index = 0; index < 10; index += 1) await postSignIn(user.email);

    const response = await postSignIn(user.email);

    expect(response.status).toBe(200);
  });
});

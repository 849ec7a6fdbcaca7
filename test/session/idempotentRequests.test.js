import { postWithIdempotencyKey } from '../../src/api/idempotentRequests';
import { apiMock, renderApp } from '../support/renderApp';

async function listKeysOfTwoAttempts() {
  await renderApp({ profile: null });
  await Promise.allSettled([postWithIdempotencyKey('/tasks', { title: 'Count stock' })]);
  await postWithIdempotencyKey('/tasks', { title: 'Count stock' });
  return apiMock.history.post.map(({ headers }) => headers['Idempotency-Key']);
}

it('reuses the key after a timeout', async () => {
  apiMock.onPost('/tasks').timeoutOnce().onPost('/tasks').reply(201);

  const [firstKey, secondKey] = await listKeysOfTwoAttempts();

  expect(secondKey).toBe(firstKey);
});

it('uses a new key after a success', async () => {
  apiMock.onPost('/tasks').reply(201);

  const [firstKey, secondKey] = await listKeysOfTwoAttempts();

  expect(secondKey).not.toBe(firstKey);
});

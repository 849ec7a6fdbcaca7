import { readFileSync } from 'node:fs';

export const TEST_LOGINS = JSON.parse(
  readFileSync(new URL('../../dev/testLogins.json', import.meta.url), 'utf8'),
);

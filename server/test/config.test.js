import { describe, expect, it } from 'vitest';
import { readConfig } from '../src/config.js';

const ENVIRONMENT = { DATABASE_URL: 'postgres://localhost/rotaloom', JWT_SECRET: 'x'.repeat(32) };

describe('readConfig', () => {
  it('names each missing variable', () => {
    expect(() => readConfig({})).toThrow('DATABASE_URL is required; JWT_SECRET is required');
  });

  it('reports the length of a short secret, and not its value', () => {
    expect(() => readConfig({ ...ENVIRONMENT, JWT_SECRET: 'short-secret' })).toThrow(
      new Error('JWT_SECRET must be at least 32 characters, received 12'),
    );
  });

  it('uses the default for an empty variable', () => {
    expect(readConfig({ ...ENVIRONMENT, PORT: '' }).port).toBe(4000);
  });
});

import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const environmentSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  JWT_SECRET: z.string('is required').min(MIN_SECRET_LENGTH, {
    error: ({ input }) => `must be at least ${MIN_SECRET_LENGTH} characters, received ${input.length}`,
  }),
  HOST: z.string().optional(),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number('must be a number').int().min(0).default(0),
  CORS_ORIGINS: z.string().optional(),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
  IOS_BUNDLE_ID: z.string().default('com.rotaloom.app'),
});

/** Validates the environment variables. An empty variable counts as unset. */
export function readConfig(environment) {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (error) throw new Error(error.issues.map((issue) => `${issue.path[0]} ${issue.message}`).join('; '));

  return {
    databaseUrl: data.DATABASE_URL,
    jwtSecret: data.JWT_SECRET,
    host: data.HOST,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    corsOrigins: data.CORS_ORIGINS?.split(',').map((origin) => origin.trim()) ?? [],
    pushGatewayUrl: data.PUSH_GATEWAY_URL,
    iosBundleId: data.IOS_BUNDLE_ID,
  };
}

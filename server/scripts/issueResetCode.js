// The operator's command: prints a one-time password reset code for any account.
import { readConfig } from '../src/config.js';
import { createContext } from '../src/context.js';
import { createLogger } from '../src/lib/logger.js';
import { emailSchema } from '../src/lib/schemas.js';
import { issueOperatorResetCode } from '../src/modules/passwordResets/resetCodeService.js';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const { data: email } = emailSchema.safeParse(process.argv[2]);
if (!email) exitWithError('Usage: npm run reset-code -- <email>');

const config = readConfig(process.env);
const context = await createContext({ config, logger: createLogger(config.logLevel) });
const resetCode = await issueOperatorResetCode(context, email);
await context.pool.end();

if (!resetCode) exitWithError(`No account has the email ${email}`);
console.log(`Reset code for ${email}: ${resetCode.code}`);
console.log(`It works once, and expires at ${resetCode.expiresAt.toISOString()}.`);

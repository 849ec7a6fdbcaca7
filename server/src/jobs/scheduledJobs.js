import { deleteExpiredCredentials } from '../modules/auth/expiredCredentials.js';
import { flagForgottenClockOuts } from '../modules/clock/forgottenClockOuts.js';
import { deleteUnattachedFiles } from '../modules/files/fileService.js';
import { deleteExpiredIdempotencyKeys } from '../modules/idempotency/idempotencyKeys.js';
import { deleteExpiredNotifications } from '../modules/notifications/inboxService.js';
import { requestDueFitNotes } from '../modules/sickness/fitNoteRequests.js';
import { releaseAbandonedJobs } from './abandonedJobs.js';

/** `schedule` is a cron pattern in UTC. Each occurrence runs once, whatever the number of server processes. */
export const SCHEDULED_JOBS = [
  { handler: releaseAbandonedJobs, schedule: '* * * * *' },
  { handler: flagForgottenClockOuts, schedule: '*/5 * * * *' },
  { handler: requestDueFitNotes, schedule: '0 * * * *' },
  { handler: deleteUnattachedFiles, schedule: '10 * * * *' },
  { handler: deleteExpiredCredentials, schedule: '20 * * * *' },
  { handler: deleteExpiredIdempotencyKeys, schedule: '25 * * * *' },
  { handler: deleteExpiredNotifications, schedule: '30 3 * * *' },
];

import { sql } from 'drizzle-orm';

const FALLBACK_TIMEZONE = 'Europe/London';
const TIMEZONE_NAME_PATTERN = '^((Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)/|UTC$)';

// PostgreSQL reads every zone file for this query, and the result changes only with a software upgrade.
let cachedTimezones;

/** Returns Node's name for `timeZone`, which is the same for its aliases, or null when Node lacks the zone. */
function getCanonicalName(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-GB', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

async function loadTimezones(context) {
  const { rows } = await context.db.execute(
    sql`select name from pg_timezone_names where name ~ ${TIMEZONE_NAME_PATTERN}`,
  );
  return rows
    .map(({ name }) => ({ name, canonicalName: getCanonicalName(name) }))
    .filter(({ canonicalName }) => canonicalName !== null);
}

/** Lists the zones that both PostgreSQL and Node know, since each of them converts instants to local time. */
export async function listSupportedTimezones(context) {
  cachedTimezones ??= await loadTimezones(context);
  return cachedTimezones;
}

/** A phone can report a name that PostgreSQL lacks, such as `Asia/Calcutta` for `Asia/Kolkata`. */
export function matchDeviceTimezone(timezones, deviceTimezone = FALLBACK_TIMEZONE) {
  const deviceCanonicalName = getCanonicalName(deviceTimezone);
  const match =
    timezones.find(({ name }) => name === deviceTimezone) ??
    timezones.find(({ name }) => name === deviceCanonicalName) ??
    timezones.find(({ canonicalName }) => canonicalName === deviceCanonicalName);
  return match?.name ?? FALLBACK_TIMEZONE;
}

/** `New York (America)` */
export function formatTimezone(name) {
  const [area, ...locations] = name.replaceAll('_', ' ').split('/');
  return locations.length > 0 ? `${locations.reverse().join(', ')} (${area})` : area;
}

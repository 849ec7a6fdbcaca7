import { addFlags } from '../timeEntries/entryFlags.js';
import { updateEntry } from '../timeEntries/entryStorage.js';
import { listNearbyEntries } from '../timeEntries/timeEntryLookup.js';

/** A removed member cannot clock out, so a manager has to close their entry. The caller holds the membership lock. */
export async function flagOpenEntry(tx, member) {
  const entries = await listNearbyEntries(tx, member.id, tx.getCurrentTime());
  const openEntry = entries.find(({ status }) => status === 'open');
  if (openEntry) await updateEntry(tx, openEntry, { flags: addFlags(openEntry.flags, 'memberRemoved') });
}

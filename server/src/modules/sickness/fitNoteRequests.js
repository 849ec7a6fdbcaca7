import { and, eq, inArray, isNull } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { organisations } from '../../db/schema/organisations.js';
import { sicknessEpisodes } from '../../db/schema/sickness.js';
import { runTransaction } from '../../db/transaction.js';
import { toLocalDateTime } from '../../lib/timeZones.js';
import { sendAbsenceMessage } from '../absences/absenceNotifications.js';
import { isFitNoteDue, SELF_CERTIFIED_DAY_COUNT } from './sicknessRules.js';

const EARLIEST_REQUEST_TIME = '09:00';

async function listDueEpisodeIds(context) {
  const rows = await context.db
    .select({ episode: sicknessEpisodes, timezone: organisations.timezone })
    .from(sicknessEpisodes)
    .innerJoin(memberships, eq(memberships.id, sicknessEpisodes.membershipId))
    .innerJoin(organisations, eq(organisations.id, sicknessEpisodes.orgId))
    .where(
      and(
        isNull(sicknessEpisodes.closedAt),
        isNull(sicknessEpisodes.fitNoteRequestedAt),
        eq(memberships.status, 'active'),
      ),
    );
  return rows
    .filter(({ episode, timezone }) => {
      const { date, time } = toLocalDateTime(context.getCurrentTime(), timezone);
      return time >= EARLIEST_REQUEST_TIME && isFitNoteDue(episode, date);
    })
    .map(({ episode }) => episode.id);
}

/** Notifies each member once when their unclosed episode reaches its eighth day without a fit note. */
export function requestDueFitNotes(context) {
  return runTransaction(context, async (tx) => {
    const episodeIds = await listDueEpisodeIds(tx);
    const episodes = await tx.db
      .update(sicknessEpisodes)
      .set({ fitNoteRequestedAt: tx.getCurrentTime() })
      .where(and(inArray(sicknessEpisodes.id, episodeIds), isNull(sicknessEpisodes.fitNoteRequestedAt)))
      .returning();

    for (const { id, membershipId } of episodes) {
      // The words "fit note" would disclose sickness on a lock screen.
      await sendAbsenceMessage(tx, [membershipId], {
        title: 'Your managers need a document',
        body: `You've been away for more than ${SELF_CERTIFIED_DAY_COUNT} days. Tap to see what to add.`,
        path: `/sickness/${id}`,
      });
    }
  });
}

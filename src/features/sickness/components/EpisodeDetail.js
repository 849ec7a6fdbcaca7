import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText, Button, ButtonRow, Card, RowGroup, SectionHeader } from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { joinDetails } from '../../../lib/textFormats';
import { AbsenceSummaryCard, AffectedShiftRow } from '../../absences';
import { useToday } from '../../session';
import { EPISODE_STATUS_LABELS, formatEpisodeDates, formatSickDays } from '../lib/sicknessFormats';
import { CloseEpisodeSheet, EpisodeDatesSheet, EpisodeNotesSheet } from './EpisodeEditSheets';
import { FitNotes } from './FitNotes';
import { LeaveRestorationOffer } from './LeaveRestorationOffer';

function UncoveredShifts({ shifts }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Shifts affected" />
      <RowGroup>
        {shifts.map((shift) => (
          <AffectedShiftRow
            key={shift.id}
            shift={shift}
            action={
              shift.canFindCover && (
                <Button
                  isCompact
                  variant="tinted"
                  label="Find cover"
                  onPress={() => navigation.navigate('FindCover', { shiftId: shift.id })}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function EpisodeDetail({ episode }) {
  const today = useToday();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <AbsenceSummaryCard
        memberName={episode.memberName}
        kindText="Sickness"
        statusLabel={EPISODE_STATUS_LABELS[episode.status]}
        datesText={formatEpisodeDates(episode, today)}
        detailText={joinDetails(
          formatSickDays(episode),
          episode.returnDate && `Back ${formatDate(episode.returnDate)}`,
        )}
      >
        {episode.canChangeDates && (
          <ButtonRow>
            <Button
              isCompact
              variant="secondary"
              label="Change dates"
              onPress={() => setOpenSheet('dates')}
            />
            {episode.canClose && (
              <Button isCompact label="Record return" onPress={() => setOpenSheet('close')} />
            )}
          </ButtonRow>
        )}
      </AbsenceSummaryCard>
      {episode.restorableLeaveDays > 0 && <LeaveRestorationOffer episode={episode} />}
      {episode.uncoveredShifts.length > 0 && <UncoveredShifts shifts={episode.uncoveredShifts} />}

      <SectionHeader
        title="Notes"
        actionLabel={episode.canManage ? 'Edit notes' : undefined}
        onActionPress={() => setOpenSheet('notes')}
      />
      <Card>
        <AppText color={episode.notes ? 'text' : 'textMuted'}>{episode.notes || 'No notes'}</AppText>
      </Card>
      <FitNotes episode={episode} />

      {openSheet === 'dates' && <EpisodeDatesSheet episode={episode} onClose={closeSheet} />}
      {openSheet === 'close' && <CloseEpisodeSheet episode={episode} onClose={closeSheet} />}
      {openSheet === 'notes' && <EpisodeNotesSheet episode={episode} onClose={closeSheet} />}
    </>
  );
}

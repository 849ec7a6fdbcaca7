import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../../../components';
import { TimeEntryRow } from './TimeEntryRow';

// Any other flag comes from the location check, and shows the member's reason.
const FLAG_DETAILS = {
  deviceClock: { icon: Smartphone, text: 'It was over 5 minutes out, so these times may be too.' },
  overlap: {
    icon: Layers,
    text: 'These hours count once this entry or the one below is corrected or removed.',
  },
  forgottenClockOut: { icon: ClockAlert, text: 'The finish time has to be confirmed by a manager.' },
  memberRemoved: { icon: UserX, text: 'The finish time has to be set by a manager.' },
  afterLock: { icon: Lock, text: 'If approved, it is paid in the next open pay period.' },
};

export function EntryFlags({ entry }) {
  const { flags, flagReason, needsReview, overlappingEntry } = entry;
  const locationDetails = { icon: MapPinOff, text: flagReason ? `“${flagReason}”` : 'No reason given' };

  return (
    <>
      <SectionHeader title="Flagged" detail={needsReview ? 'Not reviewed yet' : 'Reviewed'} />
      <RowGroup>
        {flags.map(({ code, title }) => {
          const { icon, text } = FLAG_DETAILS[code] ?? locationDetails;
          return (
            <ListRow
              key={code}
              title={title}
              subtitle={text}
              leading={<IconTile icon={icon} tone={needsReview ? 'warning' : 'neutral'} />}
            />
          );
        })}
        {overlappingEntry && <TimeEntryRow entry={overlappingEntry} />}
      </RowGroup>
    </>
  );
}

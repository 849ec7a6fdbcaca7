import CloudOff from 'lucide-react-native/icons/cloud-off';
import User from 'lucide-react-native/icons/user';
import { IconTile, ListPlaceholder, ListRow, MemberAvatar, RowGroup } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { joinDetails } from '../../../lib/textFormats';

/** `colleagues` is null when the cached shift does not include them. */
export function ShiftColleagues({ colleagues, isLoading }) {
  if (colleagues === null && isLoading) return <ListPlaceholder rowCount={3} />;

  return (
    <RowGroup>
      {colleagues === null && (
        <ListRow
          title="Not saved on this phone"
          subtitle="This will load when you reconnect."
          leading={<IconTile icon={CloudOff} tone="info" />}
        />
      )}
      {colleagues?.length === 0 && (
        <ListRow title="Nobody else is on" leading={<IconTile icon={User} tone="neutral" />} />
      )}
      {colleagues?.map((colleague) => (
        <ListRow
          key={colleague.shiftId}
          title={colleague.name}
          subtitle={joinDetails(formatTimeRange(colleague), colleague.label)}
          leading={<MemberAvatar name={colleague.name} />}
        />
      ))}
    </RowGroup>
  );
}

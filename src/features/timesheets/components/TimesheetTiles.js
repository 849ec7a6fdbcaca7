import Clock from 'lucide-react-native/icons/clock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Columns, ListPlaceholder, Placeholder, StatTile } from '../../../components';
import { formatHoursMinutes } from '../../../lib/numberFormats';

const TILE_HEIGHT = 106;

/** The worked and overtime tiles of `totals`. `children` is the third tile. */
export function TimesheetTiles({ totals, children }) {
  return (
    <Columns>
      <StatTile icon={Clock} tone="info" value={formatHoursMinutes(totals.workedMinutes)} label="Worked" />
      <StatTile
        icon={TrendingUp}
        tone="warning"
        value={formatHoursMinutes(totals.overtimeMinutes)}
        label="Overtime"
      />
      {children}
    </Columns>
  );
}

export function TimesheetPlaceholder() {
  return (
    <>
      <Columns>
        <Placeholder height={TILE_HEIGHT} />
        <Placeholder height={TILE_HEIGHT} />
        <Placeholder height={TILE_HEIGHT} />
      </Columns>
      <Placeholder width={96} height={28} />
      <ListPlaceholder />
    </>
  );
}

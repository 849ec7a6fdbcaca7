import { useLinkTo } from '@react-navigation/native';
import { AppText, IconTile, ListRow } from '../../../components';
import { ACTION_KINDS } from '../lib/actionKinds';

const TIME_RANGE_START_PATTERN = /(?=\d\d:\d\d – \d\d:\d\d$)/;
// Covers a date or a time range, and fits beside a button at 360 pt.
const MAX_NON_BREAKING_LENGTH = 15;

// A no-break space does not prevent a line break after a dash; the word joiner U+2060 does.
const toNonBreakingText = (text) => text.replace(/ /g, '\u00A0').replace(/–/g, '–\u2060');

/** Lets `detail` wrap between its parts, and within a part only if it is long. */
const formatDetail = (detail) =>
  detail
    .split(' · ')
    .map((part) => (part.length > MAX_NON_BREAKING_LENGTH ? part : toNonBreakingText(part)))
    .join('\u00A0· ');

/** Opens `item` when pressed. Other props go to `ListRow`. */
export function ActionRow({ item, ...rowProps }) {
  const openPath = useLinkTo();
  const { icon, tone } = ACTION_KINDS[item.kind];
  // As an accessory, the time range wraps as one unit and a long title cannot truncate it.
  const [title, timeRange] = item.title.split(TIME_RANGE_START_PATTERN);

  return (
    <ListRow
      title={title}
      titleAccessory={timeRange && <AppText variant="bodyStrong">{timeRange}</AppText>}
      subtitle={formatDetail(item.detail)}
      leading={icon && <IconTile icon={icon} tone={tone} />}
      onPress={() => openPath(item.path)}
      {...rowProps}
    />
  );
}

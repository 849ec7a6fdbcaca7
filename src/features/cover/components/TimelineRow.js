import { View } from 'react-native';
import { AppText, Touchable } from '../../../components';
import { createStyleHook, GUTTER, useTheme } from '../../../theme';
import { formatTick, getAxisPercent } from '../lib/timeline';

const NAME_COLUMN_WIDTH = 92;
const TICK_LABEL_WIDTH = 28;
const MAX_FONT_SCALE = 1.2;
// The share of the axis that one character of a bar's text needs on the narrowest phone.
const CHARACTER_PERCENT = 3;

export function TimelineAxis({ ticks }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.axis}>
      <View style={styles.track}>
        {ticks.map((minute) => (
          <AppText
            key={minute}
            variant="small"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.tickLabel, { left: `${getAxisPercent(ticks, minute)}%` }]}
          >
            {formatTick(minute)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function TimelineBar({ row, ticks }) {
  const styles = useStyles();
  const { fill, foreground } = useTheme().tones[row.tone];
  const startPercent = getAxisPercent(ticks, row.startMinute);
  const endPercent = getAxisPercent(ticks, row.endMinute);
  const barPosition = { left: `${startPercent}%`, right: `${100 - endPercent}%` };

  // Text that does not fit in the bar goes on the side with more space.
  function getTextPosition() {
    if (endPercent - startPercent >= row.text.length * CHARACTER_PERCENT) return barPosition;
    return [
      styles.outsideText,
      startPercent > 100 - endPercent ? { right: `${100 - startPercent}%` } : { left: `${endPercent}%` },
    ];
  }

  return (
    <>
      <View
        style={[
          styles.bar,
          barPosition,
          row.isDraft ? [styles.draftBar, { borderColor: foreground }] : { backgroundColor: fill },
        ]}
      />
      <AppText
        variant="smallBold"
        color={row.tone}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.barText, getTextPosition()]}
      >
        {row.text}
      </AppText>
    </>
  );
}

export function TimelineRow({ row, ticks, onPress }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible aria-label={row.accessibleName} onPress={onPress} style={styles.row}>
      <View style={styles.names}>
        <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {row.title}
        </AppText>
        {Boolean(row.subtitle) && (
          <AppText variant="small" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {row.subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.track}>
        {ticks.map((minute) => (
          <View key={minute} style={[styles.gridLine, { left: `${getAxisPercent(ticks, minute)}%` }]} />
        ))}
        <TimelineBar row={row} ticks={ticks} />
      </View>
    </Container>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => {
  const band = {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
  return {
    axis: { ...band, height: 32, paddingLeft: NAME_COLUMN_WIDTH, borderTopWidth: 1 },
    row: { ...band, height: 60 },
    names: {
      width: NAME_COLUMN_WIDTH,
      justifyContent: 'center',
      gap: 2,
      paddingLeft: GUTTER,
      paddingRight: 6,
    },
    track: { flex: 1, justifyContent: 'center', marginRight: GUTTER },
    tickLabel: { position: 'absolute', width: TICK_LABEL_WIDTH, marginLeft: -TICK_LABEL_WIDTH / 2 },
    gridLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
    bar: { position: 'absolute', top: 8, bottom: 8, borderRadius: radii.shift },
    draftBar: { borderWidth: 1.5, borderStyle: 'dashed', backgroundColor: colors.surface },
    barText: { position: 'absolute' },
    outsideText: { marginHorizontal: 4, paddingHorizontal: 2, backgroundColor: colors.surface },
  };
});

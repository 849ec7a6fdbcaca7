import { setStringAsync } from 'expo-clipboard';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { Linking, Platform, View } from 'react-native';
import { AppText, Button, Card, Columns, IconTile, showErrorToast, showToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { createStyleHook } from '../../../theme';
import { buildFeedUrl } from '../api/calendarFeedRequests';

export function CalendarLinkCard({ path }) {
  const styles = useStyles();
  const { shareText } = useServices();
  const url = buildFeedUrl(path);
  // Android has no built-in handler for `webcal:` links.
  const canSubscribe = Platform.OS === 'ios';

  function subscribeToFeed() {
    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(() =>
      showErrorToast("We couldn't open Calendar. Copy the link instead."),
    );
  }

  async function copyUrl() {
    await setStringAsync(url);
    showToast('Link copied');
  }

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={CalendarCheck} tone="success" />
        <View style={styles.titles}>
          <AppText variant="heading">Your private link</AppText>
          <AppText variant="caption" color="textMuted">
            Anyone with it sees your shifts and leave.
          </AppText>
        </View>
      </View>
      <View style={styles.url}>
        <AppText selectable variant="caption" color="textMuted">
          {url}
        </AppText>
      </View>
      {canSubscribe && <Button icon={CalendarPlus} label="Add to Calendar" onPress={subscribeToFeed} />}
      <Columns>
        <Button
          isCompact
          variant={canSubscribe ? 'secondary' : 'primary'}
          icon={Copy}
          label="Copy link"
          onPress={copyUrl}
        />
        <Button isCompact variant="secondary" icon={Share} label="Share" onPress={() => shareText(url)} />
      </Columns>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  url: { padding: 12, borderRadius: radii.tile, backgroundColor: colors.background },
}));

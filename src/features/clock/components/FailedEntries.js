import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ButtonRow, Card, ConfirmSheet, IconTile, SectionHeader } from '../../../components';
import { formatLongDate } from '../../../lib/dateFormats';
import { joinDetails } from '../../../lib/textFormats';
import { useFailedEntries } from '../hooks/queueHooks';
import { EVENT_TYPES } from '../lib/eventTypes';

function FailedEntryCard({ entryId, taps, isEntryMissing, discardTaps }) {
  const navigation = useNavigation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function openRequestForm() {
    if (isEntryMissing) navigation.navigate('NewTimeEntry', { failedEntryId: entryId });
    else navigation.navigate('EditTimeEntry', { id: entryId });
  }

  return (
    <Card>
      <View style={styles.summary}>
        <IconTile icon={CloudAlert} tone="danger" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{formatLongDate(taps[0].date)}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(...taps.map(({ type, time }) => `${EVENT_TYPES[type].label} ${time}`))}
          </AppText>
          <AppText variant="caption" color="danger" role="alert">
            {taps[0].refusal}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button isCompact variant="secondary" label="Discard" onPress={() => setIsConfirmingDiscard(true)} />
        <Button isCompact variant="tinted" label="Send as a request" onPress={openRequestForm} />
      </ButtonRow>
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title="Discard these times?"
          message="They are only on this phone, so they won't count towards your pay."
          confirmLabel="Discard"
          onConfirm={discardTaps}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}

/** The taps that the server refused, by entry. */
export function FailedEntries() {
  const failedEntries = useFailedEntries();
  if (failedEntries.length === 0) return null;
  return (
    <>
      <SectionHeader title="Not recorded" />
      {failedEntries.map((failedEntry) => (
        <FailedEntryCard key={failedEntry.entryId} {...failedEntry} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});

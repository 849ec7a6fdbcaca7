import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState } from 'react';
import {
  AppText,
  IconTile,
  ListRow,
  OptionSheet,
  RowGroup,
  SectionHeader,
  showErrorToast,
  SwitchRow,
} from '../../../components';
import { formatDuration } from '../../../lib/numberFormats';
import { useSavePreferencesMutation } from '../hooks/preferenceQueries';
import { NOTIFICATION_KINDS } from '../lib/notificationKinds';

const formatReminder = (minutes) => (minutes === null ? 'No reminder' : `${formatDuration(minutes)} before`);

const REMINDER_OPTIONS = [null, 15, 30, 60, 120, 720].map((value) => ({
  value,
  label: formatReminder(value),
}));

/** Each change is saved immediately. */
export function PreferenceControls({ preferences }) {
  const saveMutation = useSavePreferencesMutation();
  const [isChoosingReminder, setIsChoosingReminder] = useState(false);
  const { mutedKinds, reminderMinutes } = preferences;

  const saveChanges = (changes) =>
    saveMutation.mutate({ ...preferences, ...changes }, { onError: showErrorToast });

  function setKindEnabled(kind, isEnabled) {
    saveChanges({
      mutedKinds: isEnabled ? mutedKinds.filter((mutedKind) => mutedKind !== kind) : [...mutedKinds, kind],
    });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title="Shift reminder"
          subtitle={formatReminder(reminderMinutes)}
          leading={<IconTile icon={AlarmClock} />}
          onPress={() => setIsChoosingReminder(true)}
        />
      </RowGroup>
      <SectionHeader title="Alert me about" />
      <RowGroup>
        {Object.entries(NOTIFICATION_KINDS).map(([kind, { label, hint, icon, tone }]) => (
          <SwitchRow
            key={kind}
            label={label}
            hint={hint}
            leading={<IconTile icon={icon} tone={tone} />}
            value={!mutedKinds.includes(kind)}
            onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted" align="center">
        Anything you switch off still goes to your inbox.
      </AppText>
      {isChoosingReminder && (
        <OptionSheet
          title="Shift reminder"
          subtitle="For each of your published shifts"
          options={REMINDER_OPTIONS}
          value={reminderMinutes}
          onSelect={(minutes) => saveChanges({ reminderMinutes: minutes })}
          onClose={() => setIsChoosingReminder(false)}
        />
      )}
    </>
  );
}

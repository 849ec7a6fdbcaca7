import LogIn from 'lucide-react-native/icons/log-in';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, OptionSheet } from '../../../components';
import { useProfile } from '../../session';
import { EVENT_TYPES } from '../lib/eventTypes';

/** Clocks in at the due shift's branch or the member's only branch, and otherwise asks which. */
export function ClockInButton({ clock, taps, variant, offersOtherBranch }) {
  const { branches } = useProfile();
  const [isChoosingBranch, setIsChoosingBranch] = useState(false);
  const shiftBranch = clock.findBranch(clock.dueShift?.branchId);
  const defaultBranch = shiftBranch ?? (branches.length === 1 ? branches[0] : undefined);
  const hasOtherBranch = Boolean(shiftBranch) && branches.some(({ id }) => id !== shiftBranch.id);

  if (!defaultBranch && branches.length === 0) {
    return (
      <Banner tone="warning" message="Ask your manager to add you to a branch so that you can clock in." />
    );
  }
  return (
    <>
      <Button
        variant={variant}
        icon={LogIn}
        label={EVENT_TYPES.clockIn.label}
        isLoading={clock.isLoading}
        disabled={clock.isLoading || taps.isDebouncing}
        onPress={() => (defaultBranch ? taps.recordClockIn(defaultBranch) : setIsChoosingBranch(true))}
      />
      {offersOtherBranch && hasOtherBranch && (
        <Button
          isCompact
          variant="text"
          label="I'm at another branch"
          style={styles.link}
          onPress={() => setIsChoosingBranch(true)}
        />
      )}
      {isChoosingBranch && (
        <OptionSheet
          title="Where are you working?"
          subtitle="Choose a branch to clock in."
          options={branches.map(({ id, name }) => ({ value: id, label: name, icon: Store, tone: 'info' }))}
          onSelect={(branchId) => taps.recordClockIn(clock.findBranch(branchId))}
          onClose={() => setIsChoosingBranch(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -8 } });

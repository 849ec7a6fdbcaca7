import { useIsFocused } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Coffee from 'lucide-react-native/icons/coffee';
import LogOut from 'lucide-react-native/icons/log-out';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { Button, ButtonRow } from '../../../components';
import { useQueuedEvents } from '../hooks/queueHooks';
import { useClock } from '../hooks/useClock';
import { useClockTaps } from '../hooks/useClockTaps';
import { EVENT_TYPES } from '../lib/eventTypes';
import { ClockInButton } from './ClockInButton';
import { FinishTimeSheet } from './FinishTimeSheet';
import { LocationReasonSheet } from './LocationReasonSheet';

const CARD_VARIANTS = { main: 'primary', other: 'secondary' };
const HERO_VARIANTS = { main: 'hero', other: 'heroMuted' };

function OpenEntryButtons({ clock, taps, variants }) {
  const [isAskingFinishTime, setIsAskingFinishTime] = useState(false);
  const isOnBreak = clock.status === 'onBreak';
  const getTapProps = (type) => ({
    label: EVENT_TYPES[type].label,
    disabled: taps.isDebouncing,
    onPress: () => taps.recordTap(type),
  });

  if (clock.isOverdue) {
    return (
      <>
        <Button
          variant={variants.main}
          icon={ClockAlert}
          label="When did you finish?"
          onPress={() => setIsAskingFinishTime(true)}
        />
        {isAskingFinishTime && (
          <FinishTimeSheet
            entry={clock.openEntry}
            onFinish={(finishedAt) => taps.recordTap('clockOut', { finishedAt })}
            onClose={() => setIsAskingFinishTime(false)}
          />
        )}
      </>
    );
  }
  return (
    <ButtonRow>
      {isOnBreak ? (
        <Button variant={variants.main} icon={Play} {...getTapProps('breakEnd')} />
      ) : (
        <Button variant={variants.other} icon={Coffee} {...getTapProps('breakStart')} />
      )}
      <Button
        variant={isOnBreak ? variants.other : variants.main}
        icon={LogOut}
        {...getTapProps('clockOut')}
      />
    </ButtonRow>
  );
}

/** The taps that the current state allows, with the sheets that they can open. */
export function ClockButtons({ isOnHero = false }) {
  const clock = useClock();
  const taps = useClockTaps(clock);
  const { incompleteEvent } = useQueuedEvents();
  // My Week and Clock both stay mounted, and only one of them may open the sheet.
  const needsReason = useIsFocused() && incompleteEvent?.pendingInput === 'reason';
  const variants = isOnHero ? HERO_VARIANTS : CARD_VARIANTS;

  return (
    <>
      {clock.openEntry && !clock.isLoading ? (
        <OpenEntryButtons clock={clock} taps={taps} variants={variants} />
      ) : (
        <ClockInButton clock={clock} taps={taps} variant={variants.main} offersOtherBranch={!isOnHero} />
      )}
      {needsReason && (
        <LocationReasonSheet
          event={incompleteEvent}
          branch={clock.findBranch(incompleteEvent.branchId)}
          onRetry={taps.recordClockIn}
        />
      )}
    </>
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** Previous and next buttons around `label`. `unit` names the step; a button without a handler is disabled. */
export function PeriodStepper({ label, unit, onPrevious, onNext, onLabelPress }) {
  const LabelContainer = onLabelPress ? Touchable : View;
  return (
    <View style={styles.stepper}>
      <IconButton
        isPlain
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        isDisabled={!onPrevious}
        onPress={onPrevious}
      />
      <LabelContainer onPress={onLabelPress} style={styles.label}>
        <AppText variant="bodyStrong" align="center">
          {label}
        </AppText>
      </LabelContainer>
      <IconButton isPlain icon={ChevronRight} label={`Next ${unit}`} isDisabled={!onNext} onPress={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

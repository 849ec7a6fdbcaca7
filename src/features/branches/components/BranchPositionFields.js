import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Banner, Button, Columns, TextField } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

// The decimal pad has no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

/** The fields `lat`, `lng` and `radiusM` of `form`, each under `namePrefix`. */
export function BranchPositionFields({ form, namePrefix = '' }) {
  const { location, openSettings } = useServices();
  const [locationStatus, setLocationStatus] = useState(null);
  const { control } = form;

  async function fillCurrentPosition() {
    setLocationStatus('locating');
    const position = await location.getCurrentPosition();
    setLocationStatus(position.status);
    if (position.status !== 'located') return;
    for (const axis of ['lat', 'lng']) {
      form.setValue(`${namePrefix}${axis}`, position[axis].toFixed(5), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <>
      <Button
        variant="tinted"
        icon={LocateFixed}
        label="Use my location"
        isLoading={locationStatus === 'locating'}
        onPress={fillCurrentPosition}
      />
      {locationStatus === 'denied' && (
        <Banner
          tone="warning"
          message="Rotaloom needs your permission to read the branch's position from this phone. You can also type it below."
          actionLabel="Settings"
          onActionPress={openSettings}
        />
      )}
      {locationStatus === 'unavailable' && (
        <Banner
          tone="warning"
          message="We couldn't find your location. Try near a window, or type it below."
        />
      )}
      <Columns>
        <TextField
          control={control}
          name={`${namePrefix}lat`}
          label="Latitude"
          placeholder="Optional"
          keyboardType={SIGNED_NUMBER_KEYBOARD}
        />
        <TextField
          control={control}
          name={`${namePrefix}lng`}
          label="Longitude"
          placeholder="Optional"
          keyboardType={SIGNED_NUMBER_KEYBOARD}
        />
      </Columns>
      <TextField
        control={control}
        name={`${namePrefix}radiusM`}
        label="Radius in metres"
        hint="How close counts as being at the branch."
        requiredMessage="Enter a radius."
        inputMode="numeric"
      />
    </>
  );
}

import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { Button, ButtonRow, showErrorToast, showToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

export function ShareCodeButtons({ code, message, shareLabel }) {
  const { shareText } = useServices();

  async function copyCode() {
    await setStringAsync(code);
    showToast('Code copied');
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Copy}
        label="Copy code"
        onPress={() => copyCode().catch(showErrorToast)}
      />
      <Button icon={Share} label={shareLabel} onPress={() => shareText(message)} />
    </ButtonRow>
  );
}

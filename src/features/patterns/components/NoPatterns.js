import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { Button, EmptyState } from '../../../components';

export function NoPatterns({ onCreate }) {
  return (
    <EmptyState
      icon={Repeat}
      tone="violet"
      title="No patterns yet"
      message="Set out your usual shifts once, then fill weeks of the rota in a few taps."
    >
      <Button icon={Plus} label="New pattern" onPress={onCreate} />
    </EmptyState>
  );
}

import TreePalm from 'lucide-react-native/icons/tree-palm';
import { Banner } from '../../../components';

export function BalanceEffectBanner({ isOverBalance, title, message }) {
  const toneProps = isOverBalance ? { tone: 'warning' } : { tone: 'teal', icon: TreePalm };
  return <Banner {...toneProps} title={title} message={message} />;
}

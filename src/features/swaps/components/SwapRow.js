import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { IconTile, ListRow, StatusLabel } from '../../../components';
import { useProfile } from '../../session';
import { formatSwapDates, formatSwapTitle, STATUS_LABELS } from '../lib/swapFormats';

export function SwapRow({ swap }) {
  const navigation = useNavigation();
  const { membership } = useProfile();
  return (
    <ListRow
      leading={<IconTile icon={swap.kind === 'claim' ? CalendarPlus : ArrowLeftRight} tone="violet" />}
      title={formatSwapTitle(swap, membership.id)}
      subtitle={formatSwapDates(swap)}
      trailing={
        swap.canAccept ? (
          <StatusLabel tone="brand" label="Answer" />
        ) : (
          <StatusLabel {...STATUS_LABELS[swap.status]} />
        )
      }
      onPress={() => navigation.navigate('Swap', { id: swap.id })}
    />
  );
}

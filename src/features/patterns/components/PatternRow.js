import Repeat from 'lucide-react-native/icons/repeat';
import { IconTile, ListRow } from '../../../components';
import { formatPatternSummary } from '../lib/patternFormats';

export function PatternRow({ pattern, ...rowProps }) {
  return (
    <ListRow
      title={pattern.name}
      subtitle={formatPatternSummary(pattern)}
      leading={<IconTile icon={Repeat} tone="violet" />}
      {...rowProps}
    />
  );
}

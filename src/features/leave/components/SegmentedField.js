import { useController } from 'react-hook-form';
import { SegmentedControl } from '../../../components';

export function SegmentedField({ control, name, options }) {
  const { field } = useController({ control, name });
  return <SegmentedControl options={options} value={field.value} onChange={field.onChange} />;
}

import { ChipBar } from '../../../components';

/** Shows nothing when there is no other gap to choose. */
export function GapPicker({ gaps, value, onChange }) {
  if (gaps.every(({ id }) => id === value)) return null;
  return (
    <ChipBar
      options={gaps.map(({ id, title }) => ({ value: id, label: title }))}
      value={value}
      onChange={onChange}
    />
  );
}

import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { RowGroup } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

/**
 * A menu, or a picker when `value` is given. Choosing an option calls `onClose` and then `onSelect(value)`.
 *
 * @param {object} props
 * @param {{ value: unknown, label: string, description?: string, icon?: Function, tone?: string }[]} props.options
 */
export function OptionSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  const { colors } = useTheme();

  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  function getPickerProps(option) {
    const isSelected = option.value === value;
    return {
      role: 'radio',
      'aria-checked': isSelected,
      trailing: isSelected ? <Check size={20} color={colors.primary} /> : <View />,
    };
  }

  return (
    <Sheet {...sheetProps} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            leading={option.icon && <IconTile icon={option.icon} tone={option.tone} />}
            onPress={() => selectOption(option)}
            {...(value !== undefined && getPickerProps(option))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

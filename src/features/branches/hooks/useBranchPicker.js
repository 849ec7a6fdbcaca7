import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { OptionSheet } from '../../../components';
import { useProfile } from '../../session';
import { useBranchOptions } from './useBranchOptions';

const ALL_BRANCHES_OPTION = { value: null, label: 'All branches' };

/**
 * The branch picker of a `TopBar`. Spread `topBarProps` on the bar, and render `sheet`.
 * The selection is the screen's `branchId` route parameter, so a link can set it.
 *
 * @param {{ allowsAll?: boolean }} [options] With `allowsAll`, `branchId` is null for all branches.
 */
export function useBranchPicker({ allowsAll = false } = {}) {
  const { branches, membership } = useProfile();
  const navigation = useNavigation();
  const { params } = useRoute();
  const [isOpen, setIsOpen] = useState(false);

  const branchOptions = useBranchOptions();
  const options = allowsAll ? [ALL_BRANCHES_OPTION, ...branchOptions] : branchOptions;
  const findOption = (branchId) => options.find(({ value }) => value === branchId);
  const defaultBranchId = allowsAll ? null : membership.branchIds[0];
  const selectedOption = findOption(params?.branchId) ?? findOption(defaultBranchId) ?? options[0];
  const hasChoice = branches.length > 1;

  return {
    branchId: selectedOption?.value ?? null,
    branch: branches.find(({ id }) => id === selectedOption?.value) ?? null,
    topBarProps: hasChoice
      ? { subtitle: selectedOption.label, onSubtitlePress: () => setIsOpen(true) }
      : { subtitle: branches[0]?.name },
    sheet: isOpen && (
      <OptionSheet
        title="Branch"
        options={options}
        value={selectedOption?.value}
        onSelect={(branchId) => navigation.setParams({ branchId: branchId ?? undefined })}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}

import { showErrorToast, showToast } from '../../../components';
import { useChangeLeaveMutation } from './leaveQueries';

/** Returns the `Button` props that send `change` in one tap and report the result in a toast. */
export function useLeaveAction(change, successMessage) {
  const { mutateAsync, isPending } = useChangeLeaveMutation();
  // The callbacks of `mutate` would not run, because success unmounts the button.
  const onPress = () => mutateAsync(change).then(() => showToast(successMessage), showErrorToast);
  return { isLoading: isPending, onPress };
}

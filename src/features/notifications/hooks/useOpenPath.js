import { useLinkTo } from '@react-navigation/native';
import { showErrorToast } from '../../../components';

/** Returns the function that opens the `path` of a notification. */
export function useOpenPath() {
  const linkTo = useLinkTo();

  return function openPath(path) {
    try {
      linkTo(path);
    } catch {
      // `linkTo` throws for an unregistered route, as when the member's role has changed since the notification.
      showErrorToast("You don't have access to that any more.");
    }
  };
}

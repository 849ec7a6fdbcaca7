import { useSelector } from 'react-redux';
import { useProfileQuery } from '../features/session';
import { ProfileLoadingScreen } from '../screens/auth/ProfileLoadingScreen';
import { selectIsSignedIn } from '../store/authSessionSlice';
import { AppNavigator } from './AppNavigator';

function SignedInNavigator() {
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  if (!profile) return <ProfileLoadingScreen profileQuery={profileQuery} />;

  // The key discards the navigation history and screen state of the previous membership.
  return <AppNavigator key={`${profile.membership?.id}:${profile.membership?.status}`} profile={profile} />;
}

export function RootNavigator() {
  return useSelector(selectIsSignedIn) ? <SignedInNavigator /> : <AppNavigator profile={null} />;
}

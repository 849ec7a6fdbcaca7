import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useProfileQuery } from '../features/session';
import { ProfileLoadingScreen } from '../screens/auth/ProfileLoadingScreen';
import { selectIsSignedIn } from '../store/authSessionSlice';
import { AppNavigator } from './AppNavigator';

function SignedInNavigator(navigatorProps) {
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  if (!profile) return <ProfileLoadingScreen profileQuery={profileQuery} />;

  // The key discards the navigation history and screen state of the previous membership.
  return (
    <AppNavigator
      key={`${profile.membership?.id}:${profile.membership?.status}`}
      profile={profile}
      {...navigatorProps}
    />
  );
}

export function RootNavigator() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const [hasNavigatorMounted, setHasNavigatorMounted] = useState(false);
  const navigatorProps = {
    opensLaunchLink: !hasNavigatorMounted,
    onReady: () => setHasNavigatorMounted(true),
  };

  return isSignedIn ? (
    <SignedInNavigator {...navigatorProps} />
  ) : (
    <AppNavigator profile={null} {...navigatorProps} />
  );
}

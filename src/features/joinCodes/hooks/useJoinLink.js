import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useProfile } from '../../session';
import { takeDeferredJoinCode } from '../lib/deferredJoinCode';

/** After sign-up or sign-in, opens Join with the code of a link that was opened while signed out. */
export function useJoinLink() {
  const navigation = useNavigation();
  const isSignedIn = useProfile() !== null;

  useEffect(() => {
    if (!isSignedIn) return;
    takeDeferredJoinCode().then((code) => code && navigation.navigate('Join', { code }));
  }, [isSignedIn, navigation]);
}

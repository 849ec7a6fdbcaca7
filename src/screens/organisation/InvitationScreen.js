import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect } from 'react';
import { Button, EmptyState, Screen, TopBar } from '../../components';
import { deferJoinCode } from '../../features/joinCodes';

/** What a join link opens while signed out. `useJoinLink` continues after sign-up or sign-in. */
export function InvitationScreen({ navigation, route }) {
  const code = route.params?.code;

  useEffect(() => {
    if (code) deferJoinCode(String(code));
  }, [code]);

  return (
    <Screen showsOfflineNotice={false} topBar={<TopBar title="Rotaloom" />}>
      <EmptyState
        icon={MailOpen}
        title="You're invited to join a team"
        message="Create an account or sign in first. We'll keep your join code ready."
      >
        <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
        <Button variant="secondary" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </EmptyState>
    </Screen>
  );
}

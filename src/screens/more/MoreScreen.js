import LogOut from 'lucide-react-native/icons/log-out';
import { Fragment, useState } from 'react';
import {
  Button,
  ConfirmSheet,
  IconTile,
  ListRow,
  MemberAvatar,
  RowGroup,
  Screen,
  SectionHeader,
  TopBar,
} from '../../components';
import { UnsentEventsBanner, useFlushClockQueue } from '../../features/clock';
import { useProfile, useSignOutMutation } from '../../features/session';
import { joinDetails } from '../../lib/textFormats';
import { listMenuSections } from './menuSections';

export function MoreScreen({ navigation }) {
  const { user, membership, organisation } = useProfile();
  const signOutMutation = useSignOutMutation();
  const flushClockQueue = useFlushClockQueue();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const sections = listMenuSections(navigation.getParent().getState().routeNames);

  async function signOutUser() {
    await flushClockQueue();
    await signOutMutation.mutateAsync();
  }

  return (
    <Screen topBar={<TopBar title="More" subtitle={organisation.name} />}>
      <RowGroup>
        <ListRow
          title={user.name}
          subtitle={joinDetails(membership.roleName, 'Account and password')}
          leading={<MemberAvatar name={user.name} size={52} />}
          onPress={() => navigation.navigate('Account')}
        />
      </RowGroup>
      {sections.map((section) => (
        <Fragment key={section.title}>
          <SectionHeader title={section.title} />
          <RowGroup>
            {section.items.map(({ routeName, title, icon, tone }) => (
              <ListRow
                key={routeName}
                title={title}
                leading={<IconTile icon={icon} tone={tone} size={36} />}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <Button
        variant="secondary"
        icon={LogOut}
        label="Sign out"
        onPress={() => setIsConfirmingSignOut(true)}
      />
      {isConfirmingSignOut && (
        <ConfirmSheet
          isDestructive
          title="Sign out?"
          message="Your rota will be removed from this phone until you sign in again."
          confirmLabel="Sign out"
          onConfirm={signOutUser}
          onClose={() => setIsConfirmingSignOut(false)}
        >
          <UnsentEventsBanner />
        </ConfirmSheet>
      )}
    </Screen>
  );
}

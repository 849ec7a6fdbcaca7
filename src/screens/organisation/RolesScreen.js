import Briefcase from 'lucide-react-native/icons/briefcase';
import Crown from 'lucide-react-native/icons/crown';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { Banner, Button, CardList, IconTile, ListRow, Screen, StatusLabel, TopBar } from '../../components';
import { summarizePermissions, useRolesQuery } from '../../features/roles';
import { formatCount } from '../../lib/numberFormats';

const TILES_BY_PRESET = {
  owner: { icon: Crown, tone: 'brand' },
  manager: { icon: Briefcase, tone: 'info' },
  staff: { icon: User, tone: 'teal' },
};
const CUSTOM_ROLE_TILE = { icon: KeyRound, tone: 'violet' };

export function RolesScreen({ navigation }) {
  const rolesQuery = useRolesQuery();

  return (
    <Screen
      isScrollable={false}
      topBar={<TopBar title="Roles and permissions" />}
      footer={<Button icon={Plus} label="Add role" onPress={() => navigation.navigate('NewRole')} />}
    >
      <CardList
        query={rolesQuery}
        renderItem={(role) => (
          <ListRow
            title={role.name}
            titleAccessory={
              role.memberCount > 0 && (
                <StatusLabel label={formatCount(role.memberCount, 'person', 'people')} />
              )
            }
            subtitle={summarizePermissions(role.permissions)}
            leading={<IconTile {...(TILES_BY_PRESET[role.preset] ?? CUSTOM_ROLE_TILE)} />}
            onPress={() => navigation.navigate('Role', { id: role.id })}
          />
        )}
        footer={<Banner message="To give someone a role, open their profile in Team." />}
      />
    </Screen>
  );
}

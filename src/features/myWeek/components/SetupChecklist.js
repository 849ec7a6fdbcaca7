import { useLinkTo } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { IconTile, ListRow, RowGroup, SectionHeader, StatusLabel } from '../../../components';
import { MinCoverSheet } from '../../branches';
import { useProfile } from '../../session';

export function SetupChecklist({ progress }) {
  const openPath = useLinkTo();
  const { branches } = useProfile();
  const [isEditingCover, setIsEditingCover] = useState(false);

  const steps = [
    {
      title: 'Add your staff',
      hint: 'Type their names now, and invite them later.',
      icon: UserPlus,
      isDone: progress.hasStaff,
      onPress: () => openPath('/members/new'),
    },
    {
      title: 'Set your cover',
      hint: 'How many people you need each day.',
      icon: Users,
      isDone: progress.hasCover,
      onPress: () => setIsEditingCover(true),
    },
    {
      title: 'Publish a week',
      hint: 'Everyone sees their shifts at once.',
      icon: Send,
      isDone: progress.hasPublishedWeek,
      onPress: () => openPath('/rota'),
    },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <>
      <SectionHeader title="Get set up" detail={`${doneCount} of ${steps.length} done`} />
      <RowGroup>
        {steps.map(({ title, hint, icon, isDone, onPress }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={!isDone && hint}
            leading={<IconTile icon={icon} tone={isDone ? 'success' : 'brand'} />}
            trailing={isDone && <StatusLabel label="Done" tone="success" icon={Check} />}
            onPress={onPress}
          />
        ))}
      </RowGroup>
      {isEditingCover && <MinCoverSheet branch={branches[0]} onClose={() => setIsEditingCover(false)} />}
    </>
  );
}

import { ListRow, MemberAvatar, StatusLabel } from '../../../components';

const KIND_LABELS = {
  leave: { label: 'On leave', tone: 'teal' },
  pending: { label: 'Pending', tone: 'warning' },
  sickness: { label: 'Off sick', tone: 'brand' },
  away: { label: 'Away', tone: 'neutral' },
};

export function AbsenceRow({ absence: { name, kind }, subtitle, onPress }) {
  return (
    <ListRow
      leading={<MemberAvatar name={name} />}
      title={name}
      subtitle={subtitle}
      trailing={<StatusLabel {...KIND_LABELS[kind]} />}
      onPress={onPress}
    />
  );
}

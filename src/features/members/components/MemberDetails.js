import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Cake from 'lucide-react-native/icons/cake';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../../../components';
import { formatDateWithYear } from '../../../lib/dateFormats';
import { formatList } from '../../../lib/textFormats';
import { openDialler, openEmailDraft } from '../lib/contactLinks';

function DetailRow({ icon, tone, label, text, onOpen }) {
  return (
    <ListRow
      title={text || 'Not set'}
      titleColor={text ? 'text' : 'textMuted'}
      subtitle={label}
      leading={<IconTile icon={icon} tone={text ? tone : 'neutral'} />}
      onPress={text && onOpen ? () => onOpen(text) : undefined}
    />
  );
}

/** Without `onEdit` the section is read-only. */
export function MemberDetails({ member, onEdit }) {
  const { phone, email, payrollNumber, dateOfBirth } = member.details;
  return (
    <>
      <SectionHeader title="Details" actionLabel={onEdit && 'Edit'} onActionPress={onEdit} />
      <RowGroup>
        <DetailRow icon={Phone} tone="success" label="Phone" text={phone} onOpen={openDialler} />
        <DetailRow icon={Mail} tone="info" label="Email" text={email} onOpen={openEmailDraft} />
        <DetailRow
          icon={BriefcaseBusiness}
          tone="violet"
          label="Can work as"
          text={formatList(member.roleLabels)}
        />
        <DetailRow icon={Hash} tone="teal" label="Payroll number" text={payrollNumber} />
        {dateOfBirth && (
          <DetailRow icon={Cake} tone="brand" label="Date of birth" text={formatDateWithYear(dateOfBirth)} />
        )}
      </RowGroup>
    </>
  );
}

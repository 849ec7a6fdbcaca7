import Contact from 'lucide-react-native/icons/contact';
import FileClock from 'lucide-react-native/icons/file-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Thermometer from 'lucide-react-native/icons/thermometer';
import {
  AppText,
  Banner,
  Card,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  SectionHeader,
  TopBar,
} from '../../components';

const DATA_CATEGORIES = [
  {
    title: 'Contact details',
    icon: Contact,
    tone: 'info',
    description: 'Your name and email, and your phone number if you give it. Colleagues see only your name.',
  },
  {
    title: 'Work records',
    icon: FileClock,
    tone: 'teal',
    description:
      'Your shifts, hours, leave, availability, contract and pay, and your date of birth if a manager adds it. Colleagues see your published shifts.',
  },
  {
    title: 'Location',
    icon: MapPin,
    tone: 'brand',
    description:
      'Where you are at the moment you clock in, if your branch checks it. Managers see only how far away you were. You are never tracked.',
  },
  {
    title: 'Sickness',
    icon: Thermometer,
    tone: 'violet',
    description:
      'Dates, notes and fit notes. Only you and managers who can see staff records can read them. Everyone else sees “Away”.',
  },
  {
    title: 'What you add',
    icon: Paperclip,
    tone: 'success',
    description: 'Expenses and receipts, documents, tasks, notes and announcements.',
  },
  {
    title: 'How you use the app',
    icon: Smartphone,
    tone: 'info',
    description:
      "Which announcements and notifications you've read, the devices you're signed in on, and technical logs.",
  },
];

export function PrivacyScreen() {
  return (
    <Screen showsOfflineNotice={false} topBar={<TopBar title="Your data" />}>
      <Banner
        tone="success"
        icon={ShieldCheck}
        title="No adverts, no tracking."
        message="Your data is linked to your account and used only to run your team."
      />
      <SectionHeader title="What Rotaloom collects" />
      <RowGroup>
        {DATA_CATEGORIES.map(({ title, description, icon, tone }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={description}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </RowGroup>
      <SectionHeader title="Deleting your account" />
      <Card>
        <AppText variant="caption" color="textMuted">
          You can do this at any time from Account. It erases your password, email and phone number. Your
          employer keeps your name and the other records above, so ask them about those.
        </AppText>
      </Card>
    </Screen>
  );
}

import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, CardList, EmptyState, Placeholder, Screen, TopBar } from '../../components';
import {
  AnnouncementCard,
  AnnouncementSheet,
  useAnnouncementsQuery,
  useReadTracking,
} from '../../features/announcements';
import { useHasPermission, useToday } from '../../features/session';

const PLACEHOLDER = [0, 1, 2].map((cardIndex) => <Placeholder key={cardIndex} height={160} />);

export function AnnouncementsScreen() {
  const today = useToday();
  const canPost = useHasPermission('rota.edit');
  const announcementsQuery = useAnnouncementsQuery();
  const readTrackingProps = useReadTracking();
  const [isComposing, setIsComposing] = useState(false);

  return (
    <Screen
      isScrollable={false}
      topBar={<TopBar title="Announcements" />}
      footer={canPost && <Button icon={Plus} label="New announcement" onPress={() => setIsComposing(true)} />}
    >
      <CardList
        {...readTrackingProps}
        isGrouped={false}
        query={announcementsQuery}
        renderItem={(announcement) => <AnnouncementCard announcement={announcement} today={today} />}
        placeholder={PLACEHOLDER}
        empty={
          <EmptyState
            icon={Megaphone}
            tone="violet"
            title="No announcements yet"
            message={
              canPost
                ? 'Tell the whole team at once, and see who has read it.'
                : 'News from your managers appears here.'
            }
          />
        }
      />
      {isComposing && <AnnouncementSheet onClose={() => setIsComposing(false)} />}
    </Screen>
  );
}

import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, CardList, EmptyState, Screen, TopBar } from '../../components';
import { useBranchPicker } from '../../features/branches';
import { EpisodeRow, RecordSicknessSheet, useEpisodesQuery } from '../../features/sickness';

export function TeamSicknessScreen() {
  const branchPicker = useBranchPicker({ allowsAll: true });
  const episodesQuery = useEpisodesQuery({ branchId: branchPicker.branchId });
  const [isRecording, setIsRecording] = useState(false);

  return (
    <Screen
      isScrollable={false}
      topBar={<TopBar title="Sickness" {...branchPicker.topBarProps} />}
      footer={<Button icon={Plus} label="Record sickness" onPress={() => setIsRecording(true)} />}
    >
      <CardList
        query={episodesQuery}
        renderItem={(episode) => <EpisodeRow episode={episode} showsMember />}
        empty={
          <EmptyState
            icon={HeartPulse}
            tone="success"
            title="No sickness recorded"
            message="Staff report sick from their Leave tab. If someone phones in, record it here."
          />
        }
      />
      {isRecording && <RecordSicknessSheet onClose={() => setIsRecording(false)} />}
      {branchPicker.sheet}
    </Screen>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { Button, CardList, EmptyState, Screen, TopBar } from '../../components';
import { JoinCodeRow, NewJoinCodeSheet, SharedCodeSheet, useJoinCodesQuery } from '../../features/joinCodes';

export function JoinCodesScreen() {
  const joinCodesQuery = useJoinCodesQuery();
  const [isCreating, setIsCreating] = useState(false);
  const [selectedCode, setSelectedCode] = useState(null);
  const createButton = <Button icon={Plus} label="New join code" onPress={() => setIsCreating(true)} />;

  return (
    <Screen
      isScrollable={false}
      topBar={<TopBar title="Join codes" />}
      footer={joinCodesQuery.data?.length > 0 && createButton}
    >
      <CardList
        query={joinCodesQuery}
        renderItem={(joinCode) => (
          <JoinCodeRow joinCode={joinCode} onPress={() => setSelectedCode(joinCode)} />
        )}
        empty={
          <EmptyState
            icon={QrCode}
            title="Invite your team"
            message="Staff scan or type a join code to get the rota on their own phone."
          >
            {createButton}
          </EmptyState>
        }
      />
      {isCreating && <NewJoinCodeSheet onCreated={setSelectedCode} onClose={() => setIsCreating(false)} />}
      {selectedCode && <SharedCodeSheet joinCode={selectedCode} onClose={() => setSelectedCode(null)} />}
    </Screen>
  );
}

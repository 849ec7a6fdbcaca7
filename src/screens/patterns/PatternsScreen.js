import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, CardList, Screen, TopBar } from '../../components';
import { useBranchPicker } from '../../features/branches';
import { ApplyPatternSheet, NoPatterns, PatternRow, usePatternsQuery } from '../../features/patterns';
import { useResultSheet } from '../../features/rota';
import { useToday } from '../../features/session';
import { addDays, getWeekStart } from '../../lib/dates';

export function PatternsScreen({ navigation }) {
  const { branchId, topBarProps, sheet: branchSheet } = useBranchPicker();
  const patternsQuery = usePatternsQuery(branchId);
  const nextWeekStart = addDays(getWeekStart(useToday()), 7);
  const [patternToApply, setPatternToApply] = useState(null);
  const { showFillResult, sheet: resultSheet } = useResultSheet();
  const openNewPattern = () => navigation.navigate('NewPattern', { branchId });

  return (
    <Screen
      isScrollable={false}
      topBar={<TopBar title="Patterns" {...topBarProps} />}
      footer={
        patternsQuery.data?.length > 0 && <Button icon={Plus} label="New pattern" onPress={openNewPattern} />
      }
    >
      <CardList
        query={patternsQuery}
        empty={<NoPatterns onCreate={openNewPattern} />}
        renderItem={(pattern) => (
          <PatternRow
            pattern={pattern}
            action={
              <Button
                isCompact
                variant="tinted"
                label="Apply"
                aria-label={`Apply ${pattern.name}`}
                onPress={() => setPatternToApply(pattern)}
              />
            }
            onPress={() => navigation.navigate('Pattern', { id: pattern.id })}
          />
        )}
      />
      {patternToApply && (
        <ApplyPatternSheet
          pattern={patternToApply}
          initialWeekStart={nextWeekStart}
          onApplied={showFillResult}
          onClose={() => setPatternToApply(null)}
        />
      )}
      {resultSheet}
      {branchSheet}
    </Screen>
  );
}

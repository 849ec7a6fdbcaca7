import Plus from 'lucide-react-native/icons/plus';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Banner, Button, CardList, EmptyState, IconTile, ListRow, Screen, TopBar } from '../../components';
import { formatDailyWindow } from '../../features/availability';
import { useBranchPicker } from '../../features/branches';
import { CoverRuleSheet, useCoverRulesQuery } from '../../features/cover';
import { useShiftSuggestionsQuery } from '../../features/rota';
import { joinDetails } from '../../lib/textFormats';
import { formatWeekdays } from '../../lib/weekdayFormats';
import { getCoolTone } from '../../theme';

export function CoverRulesScreen() {
  const { branchId, topBarProps, sheet: branchSheet } = useBranchPicker();
  const rulesQuery = useCoverRulesQuery(branchId);
  const { data: suggestions } = useShiftSuggestionsQuery(branchId);
  const [editedRule, setEditedRule] = useState(null);
  const hasRules = rulesQuery.data?.length > 0;
  const addButton = <Button icon={Plus} label="Add rule" onPress={() => setEditedRule({ branchId })} />;

  return (
    <Screen
      isScrollable={false}
      topBar={<TopBar title="Cover rules" {...topBarProps} />}
      footer={hasRules && addButton}
    >
      <CardList
        query={rulesQuery}
        renderItem={(rule) => (
          <ListRow
            leading={
              <IconTile
                icon={rule.label ? UserCheck : Users}
                tone={rule.label ? getCoolTone(rule.label) : 'neutral'}
              />
            }
            title={joinDetails(rule.label || 'Any role', `at least ${rule.minCount}`)}
            subtitle={joinDetails(formatWeekdays(rule.weekdays), formatDailyWindow(rule))}
            onPress={() => setEditedRule(rule)}
          />
        )}
        footer={
          hasRules && (
            <Banner message="Any time that falls short shows as a gap on the rota and in the Action Centre. It never stops you publishing." />
          )
        }
        empty={
          <EmptyState
            icon={UserCheck}
            title="No cover rules yet"
            message="Say who has to be in and when, like a pharmacist during opening hours or two carers overnight."
          >
            {addButton}
          </EmptyState>
        }
      />
      {branchSheet}
      {editedRule && (
        <CoverRuleSheet
          rule={editedRule}
          roleLabels={suggestions?.labels ?? []}
          onClose={() => setEditedRule(null)}
        />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { MinCoverSheet } from '../../features/branches';
import { ApplyPatternSheet, PatternPickerSheet, SaveWeekAsPatternSheet } from '../../features/patterns';
import { DiscardDraftSheet, PublishSheet, ShiftEditorSheet } from '../../features/rota';
import { RotaMenuSheet } from './RotaMenuSheet';

/** Renders the sheet that `sheet.name` selects. `results` comes from `useResultSheet`. */
export function ManagerRotaSheet({ sheet, setSheet, branch, rotaWeek, shortfalls, results, onAddShift }) {
  const navigation = useNavigation();
  const closeSheet = () => setSheet(null);

  function openScreen(routeName, params = { branchId: branch.id }) {
    closeSheet();
    navigation.navigate(routeName, params);
  }

  switch (sheet.name) {
    case 'menu':
      return (
        <RotaMenuSheet
          rotaWeek={rotaWeek}
          onAddShift={onAddShift}
          onOpenSheet={(name) => setSheet({ name })}
          onOpenScreen={openScreen}
          onClose={closeSheet}
        />
      );
    case 'shift':
      return (
        <ShiftEditorSheet
          key={sheet.shift?.id}
          rotaWeek={rotaWeek}
          shift={sheet.shift}
          cell={sheet.cell}
          onAddAnother={(cell) => setSheet({ name: 'shift', cell })}
          onFindCover={({ id }) => openScreen('FindCover', { shiftId: id })}
          onClose={closeSheet}
        />
      );
    case 'publish':
      return (
        <PublishSheet
          rotaWeek={rotaWeek}
          branchName={branch.name}
          shortfalls={shortfalls}
          onPublished={(result) => results.showResult('Rota published', result)}
          onClose={closeSheet}
        />
      );
    case 'discard':
      return (
        <DiscardDraftSheet
          rotaWeek={rotaWeek}
          onDiscarded={(result) => results.showResult('Changes discarded', result)}
          onClose={closeSheet}
        />
      );
    case 'minCover':
      return <MinCoverSheet branch={branch} onClose={closeSheet} />;
    case 'savePattern':
      return <SaveWeekAsPatternSheet rotaWeek={rotaWeek} onClose={closeSheet} />;
    case 'patternPicker':
      return (
        <PatternPickerSheet
          branchId={branch.id}
          onSelect={(pattern) => setSheet({ name: 'applyPattern', pattern })}
          onCreate={() => openScreen('NewPattern')}
          onClose={closeSheet}
        />
      );
    case 'applyPattern':
      return (
        <ApplyPatternSheet
          pattern={sheet.pattern}
          initialWeekStart={rotaWeek.weekStart}
          onApplied={results.showFillResult}
          onClose={closeSheet}
        />
      );
    default:
      throw new Error(`Unknown sheet.name: ${sheet.name}`);
  }
}

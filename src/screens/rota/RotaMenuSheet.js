import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { OptionSheet } from '../../components';
import { formatWeekRange } from '../../features/rota';
import { joinDetails } from '../../lib/textFormats';

const defineOption = (label, icon, tone, onPress) => ({ value: label, label, icon, tone, onPress });

export function RotaMenuSheet({ rotaWeek, onAddShift, onOpenSheet, onOpenScreen, onClose }) {
  const options = [
    defineOption('Add shift', Plus, 'brand', onAddShift),
    defineOption('Apply pattern', Repeat, 'violet', () => onOpenSheet('patternPicker')),
    rotaWeek.shifts.length > 0 &&
      defineOption('Save this week as a pattern', BookmarkPlus, 'violet', () => onOpenSheet('savePattern')),
    defineOption('Edit patterns', Pencil, 'violet', () => onOpenScreen('Patterns')),
    defineOption('Required cover', Users, 'teal', () => onOpenSheet('minCover')),
    defineOption('Cover rules', ShieldCheck, 'teal', () => onOpenScreen('CoverRules')),
    rotaWeek.draft.changeCount > 0 &&
      defineOption('Discard unpublished changes', Undo, 'danger', () => onOpenSheet('discard')),
  ].filter(Boolean);

  return (
    <OptionSheet
      title="Rota options"
      subtitle={joinDetails(
        formatWeekRange(rotaWeek.weekStart),
        rotaWeek.status === 'published' ? 'Published' : 'Not published yet',
      )}
      options={options}
      onSelect={(value) => options.find((option) => option.value === value).onPress()}
      onClose={onClose}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, ListRow, MemberAvatar, StatusLabel } from '../../../components';
import { formatDateWithYear } from '../../../lib/dateFormats';
import { formatMoney } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { EXPENSE_CATEGORIES, EXPENSE_STATUSES } from '../lib/expenseLabels';

export function ExpenseRow({ expense, showsMember = false }) {
  const navigation = useNavigation();
  const { id, memberName, date, amount, currency, note, status } = expense;
  const { label, icon, tone } = EXPENSE_CATEGORIES[expense.category];
  const title = showsMember ? memberName : note;

  return (
    <ListRow
      title={title || label}
      subtitle={joinDetails(title && label, formatDateWithYear(date))}
      leading={showsMember ? <MemberAvatar name={memberName} /> : <IconTile icon={icon} tone={tone} />}
      trailing={
        <View style={styles.figures}>
          <AppText variant="bodyStrong">{formatMoney(amount, currency)}</AppText>
          <StatusLabel {...EXPENSE_STATUSES[status]} />
        </View>
      }
      onPress={() => navigation.navigate('Expense', { id })}
    />
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', gap: 3 } });

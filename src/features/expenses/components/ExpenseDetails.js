import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import {
  AppText,
  Banner,
  Card,
  IconTile,
  ListRow,
  MemberAvatar,
  RowGroup,
  SectionHeader,
  StatusLabel,
} from '../../../components';
import { formatDate, formatDateWithYear } from '../../../lib/dateFormats';
import { formatMoney } from '../../../lib/numberFormats';
import { getFirstName, joinDetails } from '../../../lib/textFormats';
import { createStyleHook } from '../../../theme';
import { FilePreview } from '../../files';
import { EXPENSE_CATEGORIES, EXPENSE_STATUSES } from '../lib/expenseLabels';

function DecisionBanner({ expense: { status, deciderName, reason, payDate, canApprove } }) {
  if (status === 'pending')
    return !canApprove && <Banner icon={Hourglass} message="Waiting for a manager to decide." />;

  const { label, tone } = EXPENSE_STATUSES[status];
  return (
    <Banner
      tone={tone}
      title={`${label} by ${getFirstName(deciderName)}.`}
      message={reason ?? `It goes into payroll for the period that includes ${formatDateWithYear(payDate)}.`}
    />
  );
}

export function ExpenseDetails({ expense }) {
  const styles = useStyles();
  const { memberName, date, createdDate, amount, currency, note, receipt, status } = expense;
  const { label, icon, tone } = EXPENSE_CATEGORIES[expense.category];

  return (
    <>
      <Card>
        <View style={styles.header}>
          <IconTile icon={icon} tone={tone} />
          <StatusLabel {...EXPENSE_STATUSES[status]} />
        </View>
        <View>
          <AppText variant="display">{formatMoney(amount, currency)}</AppText>
          <AppText color="textMuted">{joinDetails(label, formatDateWithYear(date))}</AppText>
        </View>
        {Boolean(note) && (
          <View style={styles.note}>
            <AppText>{note}</AppText>
          </View>
        )}
      </Card>
      <DecisionBanner expense={expense} />
      <RowGroup>
        <ListRow
          title={memberName}
          subtitle={`Claimed on ${formatDate(createdDate)}`}
          leading={<MemberAvatar name={memberName} />}
        />
      </RowGroup>
      <SectionHeader title="Receipt" detail="Tap to open" />
      <FilePreview file={receipt} title="Receipt" />
    </>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  note: { padding: 12, borderRadius: radii.tile, backgroundColor: colors.background },
}));

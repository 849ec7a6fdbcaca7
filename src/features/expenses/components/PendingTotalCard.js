import { StyleSheet } from 'react-native';
import { AppText, HeroCard, Placeholder } from '../../../components';
import { formatCount, formatMoney } from '../../../lib/numberFormats';
import { useTheme } from '../../../theme';
import { useProfile } from '../../session';
import { useExpenseTotalsQuery } from '../hooks/expenseQueries';

export function PendingTotalCard({ scope }) {
  const { radii } = useTheme();
  const { organisation } = useProfile();
  const { data: totals, isPending } = useExpenseTotalsQuery(scope);
  // The list under this card shows the error of a failed load.
  if (!totals) return isPending && <Placeholder height={121} radius={radii.hero} />;

  const { pendingCount, pendingAmounts } = totals;
  const amounts = pendingCount > 0 ? pendingAmounts : [{ amount: 0, currency: organisation.currency }];
  return (
    <HeroCard contentStyle={styles.content}>
      <AppText variant="captionStrong" color="onHero">
        Waiting for approval
      </AppText>
      <AppText variant="display" color="onHero">
        {amounts.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ')}
      </AppText>
      <AppText color="onHero">
        {pendingCount > 0 ? formatCount(pendingCount, 'expense') : 'All decided'}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ content: { gap: 2 } });

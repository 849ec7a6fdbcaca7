import { View } from 'react-native';
import { AppText, HeroCard } from '../../../components';
import { formatHoursMinutes } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { describeOvertime, formatPay } from '../../payRules';

/** `totals` are those of `summary`, or of one of its members. */
export function PayrollHero({ summary, totals, detail }) {
  const { period, currency } = summary;
  return (
    <HeroCard>
      <View accessible>
        <AppText variant="captionStrong" color="onHero">
          {joinDetails(period.hasEnded ? 'Pay for hours' : 'Pay so far', detail)}
        </AppText>
        <AppText variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {formatPay(totals.payPence, currency)}
        </AppText>
        <AppText variant="caption" color="onHero">
          {joinDetails(`${formatHoursMinutes(totals.workedMinutes)} worked`, describeOvertime(totals))}
        </AppText>
      </View>
    </HeroCard>
  );
}

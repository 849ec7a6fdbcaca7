import { formatCount } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';

export const formatRepeatInterval = (weekCount) =>
  weekCount === 1 ? 'Every week' : `Every ${weekCount} weeks`;

/** `Every 2 weeks · 8 shifts` */
export const formatPatternSummary = ({ weekCount, itemCount }) =>
  joinDetails(formatRepeatInterval(weekCount), formatCount(itemCount, 'shift'));

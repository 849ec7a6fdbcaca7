import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { Button, EmptyState, showErrorToast } from '../../../components';
import { useIssueCalendarFeedMutation } from '../hooks/calendarFeedQueries';

export function CalendarFeedIntro() {
  const issueMutation = useIssueCalendarFeedMutation();

  return (
    <EmptyState
      icon={CalendarSync}
      title="Your shifts in your own calendar"
      message="A private link keeps your published shifts and approved leave up to date in Apple Calendar, Google Calendar or Outlook."
    >
      <Button
        label="Create my link"
        isLoading={issueMutation.isPending}
        onPress={() => issueMutation.mutate(undefined, { onError: showErrorToast })}
      />
    </EmptyState>
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useIsOnline } from '../../../api/connectivity';
import { Banner } from '../../../components';
import { formatList } from '../../../lib/textFormats';
import { useQueuedEvents } from '../hooks/queueHooks';
import { EVENT_TYPES } from '../lib/eventTypes';

const listNouns = (events) => [...new Set(events.map(({ type }) => EVENT_TYPES[type].noun))];

function WaitingEventsBanner({ events }) {
  const isOnline = useIsOnline();
  const nouns = listNouns(events);
  const subject = `Your ${formatList(nouns)} ${nouns.length > 1 ? 'are' : 'is'} saved on this phone`;
  return isOnline ? (
    <Banner
      icon={CloudUpload}
      title="Not sent yet."
      message={`${subject}. We'll keep trying while you're signed in here.`}
    />
  ) : (
    <Banner
      icon={CloudOff}
      title="You're offline."
      message={`${subject} and will be sent when you reconnect.`}
    />
  );
}

/** Shows the unacknowledged clock events. Renders nothing when there are none. */
export function UnsentEventsBanner() {
  const { waitingEvents, failedEvents, isDelayed } = useQueuedEvents();
  return (
    <>
      {isDelayed && <WaitingEventsBanner events={waitingEvents} />}
      {failedEvents.length > 0 && (
        <Banner
          tone="danger"
          title={`We couldn't record your ${formatList(listNouns(failedEvents))}.`}
          message="Open Clock to send the times to your manager."
        />
      )}
    </>
  );
}

/** The Clock screen's one notice about the connection. */
export function ConnectionBanner({ query }) {
  const isOnline = useIsOnline();
  const { waitingEvents, isDelayed } = useQueuedEvents();
  if (isDelayed) return <WaitingEventsBanner events={waitingEvents} />;

  const message = 'The clock still works, and every tap is saved on this phone.';
  if (!isOnline) return <Banner icon={CloudOff} title="You're offline." message={message} />;
  if (!query.isError || query.isFetching) return null;
  return (
    <Banner
      tone="warning"
      title="Couldn't refresh."
      message={message}
      actionLabel="Retry"
      onActionPress={() => query.refetch()}
    />
  );
}

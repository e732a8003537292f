import { EventPage } from '../../components/attendance/EventPage';
import { useRouteText } from '../../hooks/navigation';

export default function Route() {
  return <EventPage {...useRouteText()} />;
}

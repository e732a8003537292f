import { CommunicationPage } from '../../components/communications/CommunicationPage';
import { useRouteText } from '../../hooks/navigation';

export default function Route() {
  return <CommunicationPage {...useRouteText()} />;
}

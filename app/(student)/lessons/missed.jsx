import { MissedPage } from '../../../components/lessons/MissedPage';
import { useRouteText } from '../../../hooks/navigation';

export default function Route() {
  return <MissedPage {...useRouteText()} />;
}

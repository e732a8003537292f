import { MissedPage } from '../../../components/missed/MissedPage';
import { useRouteText } from '../../../hooks/navigation';

export default function Route() {
  return <MissedPage {...useRouteText()} />;
}

import { WithdrawnPage } from '../../components/status/WithdrawnPage';
import { useRouteText } from '../../hooks/navigation';

export default function Route() {
  return <WithdrawnPage {...useRouteText()} />;
}

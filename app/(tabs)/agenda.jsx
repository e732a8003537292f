import { AgendaScreen } from '../../components/agenda/AgendaScreen';
import { useRouteText } from '../../hooks/navigation';

export default function Route() {
  return <AgendaScreen {...useRouteText()} />;
}

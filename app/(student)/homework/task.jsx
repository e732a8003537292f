import { TaskPage } from '../../../components/agenda/TaskPage';
import { useRouteText } from '../../../hooks/navigation';

export default function Route() {
  return <TaskPage {...useRouteText()} />;
}

import { HomeworkPage } from '../../../components/agenda/HomeworkPage';
import { useRouteText } from '../../../hooks/navigation';

export default function Route() {
  return <HomeworkPage {...useRouteText()} />;
}

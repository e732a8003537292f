import { RevisionPage } from '../../../components/lessons/RevisionPage';
import { useRouteText } from '../../../hooks/navigation';

export default function Route() {
  return <RevisionPage {...useRouteText()} />;
}

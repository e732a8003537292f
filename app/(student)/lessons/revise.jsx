import { RevisionPage } from '../../../components/revision/RevisionPage';
import { useRouteText } from '../../../hooks/navigation';

export default function Route() {
  return <RevisionPage {...useRouteText()} />;
}

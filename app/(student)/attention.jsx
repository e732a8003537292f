import { AttentionPage } from '../../components/family/AttentionPage';
import { useRouteText } from '../../hooks/navigation';

export default function Route() {
  return <AttentionPage {...useRouteText()} />;
}

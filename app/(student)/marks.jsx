import { MarksByDatePage } from '../../components/grades/MarksByDatePage';
import { useRouteText } from '../../hooks/navigation';

export default function Route() {
  return <MarksByDatePage {...useRouteText()} />;
}

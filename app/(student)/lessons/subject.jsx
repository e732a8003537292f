import { SubjectYearPage } from '../../../components/lessons/SubjectYearPage';
import { useRouteText } from '../../../hooks/navigation';

export default function Route() {
  return <SubjectYearPage {...useRouteText()} />;
}

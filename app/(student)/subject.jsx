import { SubjectGradesPage } from '../../components/grades/SubjectGradesPage';
import { useRouteText } from '../../hooks/navigation';

export default function Route() {
  return <SubjectGradesPage {...useRouteText()} />;
}

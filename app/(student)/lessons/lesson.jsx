import { LessonPage } from '../../../components/lessons/LessonPage';
import { useRouteText } from '../../../hooks/navigation';

export default function Route() {
  return <LessonPage {...useRouteText()} />;
}

import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { taughtSubjects } from '../../data/reads/subjectLessons';
import { openPage } from '../../hooks/navigation';
import { useRead } from '../../hooks/useRead';
import { subjectLook } from '../../theme/subjects';
import { metaLine } from '../../utils/phrases';
import { StudentPage } from '../shell/Page';
import { SectionNotices } from '../status/SectionNotices';
import { LinkRow } from '../ui/LinkRow';
import { List } from '../ui/List';
import { NoLessons } from './NoLessons';

function TaughtSubject({ taught }) {
  const { LESSONS, listOf } = useWording();
  return (
    <LinkRow
      {...subjectLook(taught.subjectKey)}
      title={LESSONS.subjectName(taught)}
      meta={metaLine(LESSONS.taught(taught), listOf(taught.teachers))}
      onPress={() => openPage(PATHS.subjectYear(taught.subjectKey))}
    />
  );
}

const renderRow = (taught) => <TaughtSubject taught={taught} />;

export function TaughtSubjectsPage() {
  const { LESSONS } = useWording();
  return (
    <StudentPage title={LESSONS.bySubject} section="topics">
      <List
        rows={useRead(taughtSubjects)}
        renderRow={renderRow}
        header={<SectionNotices section="topics" />}
        empty={<NoLessons />}
      />
    </StudentPage>
  );
}

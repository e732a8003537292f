import { metaLine } from '../../constants/labels/common';
import { LESSONS } from '../../constants/labels/lessons';
import { PATHS } from '../../constants/routes';
import { taughtSubjects } from '../../data/reads/subjectLessons';
import { openPage } from '../../hooks/navigation';
import { useRead } from '../../hooks/useRead';
import { subjectLook } from '../../theme/subjects';
import { StudentPage } from '../shell/Page';
import { SectionNotices } from '../status/SectionNotices';
import { LinkRow } from '../ui/LinkRow';
import { List } from '../ui/List';
import { NoLessons } from './NoLessons';

const renderRow = (taught) => (
  <LinkRow
    {...subjectLook(taught.subjectKey)}
    title={LESSONS.subjectName(taught)}
    meta={metaLine(LESSONS.taught(taught), taught.teachers.join(', '))}
    onPress={() => openPage(PATHS.subjectYear(taught.subjectKey))}
  />
);

export function TaughtSubjectsPage() {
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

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

const renderRow = ({ subjectKey, subject, hours, teachers }) => (
  <LinkRow
    {...subjectLook(subjectKey)}
    title={subject}
    meta={metaLine(LESSONS.hoursTaught(hours), teachers.join(', '))}
    onPress={() => openPage(PATHS.subjectYear(subjectKey))}
  />
);

export function TaughtSubjectsPage() {
  return (
    <StudentPage title={LESSONS.bySubject} section="topics">
      <List
        rows={useRead(taughtSubjects)}
        keyOf={(row) => row.subjectKey}
        renderRow={renderRow}
        header={<SectionNotices section="topics" />}
        empty={<NoLessons />}
      />
    </StudentPage>
  );
}

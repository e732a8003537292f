import { useMemo, useState } from 'react';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { allMarks } from '../../data/reads/grades';
import { openPage } from '../../hooks/navigation';
import { useSubjectName } from '../../hooks/useGrades';
import { useRead } from '../../hooks/useRead';
import { marksOfPeriod, offeredPeriod } from '../../utils/subjects';
import { StudentPage } from '../shell/Page';
import { SectionNotices } from '../status/SectionNotices';
import { Chip } from '../ui/Choices';
import { Row } from '../ui/Layout';
import { Spaced } from '../ui/List';
import { MarkList } from './MarkList';
import { NoMarks } from './NoMarks';
import { OutsidePeriod, PeriodFilter } from './PeriodFilter';
import { SubjectCard } from './SubjectCard';
import { TrendChart } from './TrendChart';
import { WhatINeed } from './WhatINeed';

function LessonLinks({ subjectKey }) {
  const { REVISION, SECTION_TITLES } = useWording();
  return (
    <Spaced>
      <Row wraps gap="sm">
        <Chip
          icon="menu-book"
          title={SECTION_TITLES.topics}
          onPress={() => openPage(PATHS.subjectYear(subjectKey))}
        />
        <Chip
          icon="school"
          title={REVISION.title}
          onPress={() => openPage(PATHS.revise(subjectKey))}
        />
      </Row>
    </Spaced>
  );
}

function SubjectMarks({ yearMarks, subjectKey, linkedPeriod }) {
  const { isPast } = useProfile();
  const [wantedPeriod, setPeriod] = useState(linkedPeriod);
  const period = offeredPeriod(yearMarks, wantedPeriod);
  const own = useMemo(
    () => yearMarks.filter((mark) => mark.subjectKey === subjectKey),
    [yearMarks, subjectKey],
  );
  const marks = useMemo(() => marksOfPeriod(own, period), [own, period]);
  return (
    <MarkList
      marks={marks}
      firstRows={0}
      header={
        <Spaced>
          <PeriodFilter yearMarks={yearMarks} value={period} onChange={setPeriod} />
          {own.length > 0 && <SubjectCard marks={own} period={period} />}
          <SectionNotices isInline section="grades" />
          <OutsidePeriod marks={own} period={period} onChange={setPeriod} />
          {own.length > 0 && !isPast && (
            <WhatINeed subjectKey={subjectKey} marks={own} period={period} />
          )}
          <TrendChart marks={marks} />
        </Spaced>
      }
      empty={<NoMarks hasOthers={own.length > 0} />}
      footer={<LessonLinks subjectKey={subjectKey} />}
    />
  );
}

/** It works from the marks that Grades has read already, so it opens without the database. */
export function SubjectGradesPage({ subjectKey = '', period }) {
  const { SECTION_TITLES } = useWording();
  const yearMarks = useRead(allMarks);
  return (
    <StudentPage title={useSubjectName(subjectKey) ?? SECTION_TITLES.grades} section="grades">
      {yearMarks && (
        <SubjectMarks
          key={subjectKey}
          yearMarks={yearMarks}
          subjectKey={subjectKey}
          linkedPeriod={period}
        />
      )}
    </StudentPage>
  );
}

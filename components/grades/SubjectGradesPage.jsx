import { useState } from 'react';
import { metaLine, SECTION_TITLES } from '../../constants/labels/common';
import { GRADES } from '../../constants/labels/grades';
import { REVISION } from '../../constants/labels/revision';
import { PATHS } from '../../constants/routes';
import { subjectMarks } from '../../data/reads/grades';
import { openPage } from '../../hooks/navigation';
import { useSubjectName } from '../../hooks/useGrades';
import { useRead } from '../../hooks/useRead';
import { useSeen } from '../../hooks/useSeen';
import { useSetting } from '../../hooks/useStore';
import { subjectLook } from '../../theme/subjects';
import { averageOf, averageText, exclusionOf, roundAverage } from '../../utils/averages';
import { marksOfPeriod, PERIODS, WHOLE_YEAR } from '../../utils/subjects';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Choices';
import { Column, Row } from '../ui/Layout';
import { List, Spaced } from '../ui/List';
import { Text } from '../ui/Text';
import { MarkCard } from './MarkCard';
import { PeriodFilter } from './PeriodFilter';
import { TrendChart } from './TrendChart';

function AverageFigure({ marks }) {
  const method = useSetting('averageMethod');
  const counted = marks.filter((mark) => !exclusionOf(mark, method)).length;
  return (
    <Card variant="primary">
      <Column centred>
        <Text variant="hero" tone="onPrimaryContainer">
          {averageText(roundAverage(averageOf(marks, method)))}
        </Text>
        <Text tone="onPrimaryContainer" centred>
          {metaLine(
            GRADES.methods[method],
            marks.length > 0 && GRADES.countedMarks(counted, marks.length),
          )}
        </Text>
      </Column>
    </Card>
  );
}

export function SubjectGradesPage({ subjectKey = '', period: linkedPeriod }) {
  const [period, setPeriod] = useState(PERIODS.includes(linkedPeriod) ? linkedPeriod : WHOLE_YEAR);
  const all = useRead(subjectMarks, { subjectKey });
  const marks = all && marksOfPeriod(all, period);
  const { onItemsInView, isShownAsNew } = useSeen('grades');
  return (
    <StudentPage title={useSubjectName(subjectKey) ?? SECTION_TITLES.grades} section="grades">
      <List
        rows={marks}
        renderRow={(mark) => <MarkCard mark={mark} isNew={isShownAsNew(mark)} />}
        onItemsInView={onItemsInView}
        header={
          <Spaced>
            <PeriodFilter value={period} onChange={setPeriod} />
            <SectionNotices isInline section="grades" />
            {marks && <AverageFigure marks={marks} />}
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
            {marks && <TrendChart marks={marks} accent={subjectLook(subjectKey).accent} />}
          </Spaced>
        }
        empty={
          <SectionEmpty
            section="grades"
            icon="grade"
            title={all?.length ? GRADES.emptyPeriod : GRADES.empty}
            hint={GRADES.emptyHint}
          />
        }
      />
    </StudentPage>
  );
}

import { useState } from 'react';
import { ScrollView } from 'react-native';
import { LESSONS } from '../../constants/labels/lessons';
import { subjectNames } from '../../data/reads/grades';
import { lessonSearch } from '../../data/reads/search';
import { usePagedRead, useRead } from '../../hooks/useRead';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { Chip } from '../ui/Choices';
import { Row } from '../ui/Layout';
import { List, Pinned } from '../ui/List';
import { LessonCard } from './LessonCard';

const DAYS_PER_PAGE = 8;

const renderRow = (lesson) => (
  <LessonCard lesson={lesson} showsDate showsNote words={lesson.words} />
);

function SubjectFilter({ subjects, value, onChange }) {
  return (
    <Pinned>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Row gap="sm" role="radiogroup" aria-label={LESSONS.narrow}>
          {[{ subjectKey: null, subject: LESSONS.allSubjects }, ...subjects].map(
            ({ subjectKey, subject }) => (
              <Chip
                key={subjectKey}
                title={subject}
                isChosen={subjectKey === value}
                onPress={() => onChange(subjectKey)}
              />
            ),
          )}
        </Row>
      </ScrollView>
    </Pinned>
  );
}

export function SearchResults({ words }) {
  const subjects = useRead(subjectNames);
  const [chosen, setChosen] = useState(null);
  // Another child may not have the subject that was chosen.
  const subjectKey = subjects?.some((each) => each.subjectKey === chosen) ? chosen : null;
  const [found, loadMore] = usePagedRead(lessonSearch, { words, subjectKey }, DAYS_PER_PAGE);

  return (
    <>
      {subjects && <SubjectFilter subjects={subjects} value={subjectKey} onChange={setChosen} />}
      <List
        rows={found?.lessons}
        showing={`${found?.subjectKey} ${found?.words}`}
        renderRow={renderRow}
        onEndReached={loadMore}
        header={<SectionNotices section="topics" />}
        empty={
          <SectionEmpty
            section="topics"
            icon="search"
            title={LESSONS.noMatches}
            hint={LESSONS.noMatchesHint}
          />
        }
      />
    </>
  );
}

import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useWording } from '../../context/language';
import { subjectNames } from '../../data/reads/grades';
import { lessonSearch } from '../../data/reads/search';
import { usePagedRead, useRead } from '../../hooks/useRead';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { useTodayInYear } from '../../hooks/useTodayInYear';
import { HomeworkCard } from '../agenda/HomeworkCard';
import { SectionNotices } from '../status/SectionNotices';
import { Chip } from '../ui/Choices';
import { Row } from '../ui/Layout';
import { List, Pinned, Spaced } from '../ui/List';
import { Notice } from '../ui/Notice';
import { LessonCard } from './LessonCard';
import { NoLessons } from './NoLessons';

const MATCHES_PER_PAGE = 12;

const renderMatch = ({ lesson, homework }, { words, subjectKey }) =>
  lesson ? (
    <LessonCard
      lesson={lesson}
      leadsWithDate={subjectKey !== null}
      showsDate
      showsNote
      words={words}
    />
  ) : (
    <HomeworkCard homework={homework} showsDueDay words={words} />
  );

function SubjectFilter({ subjects, value, onChange }) {
  const { LESSONS } = useWording();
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

/** A line at the top, where an open keyboard leaves it in view. */
function NoMatches() {
  const { LESSONS } = useWording();
  if (!useSectionHealth()?.topics.isDownloaded) return <NoLessons />;
  return (
    <Spaced>
      <Notice icon="search-off" isNews>
        {LESSONS.noMatches}
      </Notice>
    </Spaced>
  );
}

export function SearchResults({ words }) {
  const subjects = useRead(subjectNames);
  const [subjectKey, setSubjectKey] = useState(null);
  const today = useTodayInYear();
  const query = { words, subjectKey, today };
  const [found, loadMore] = usePagedRead(lessonSearch, query, MATCHES_PER_PAGE);

  return (
    <>
      {subjects && (
        <SubjectFilter subjects={subjects} value={subjectKey} onChange={setSubjectKey} />
      )}
      <List
        rows={found?.matches}
        showing={`${found?.subjectKey} ${found?.words}`}
        renderRow={(match) => renderMatch(match, found)}
        onEndReached={loadMore}
        header={<SectionNotices section="topics" alsoNeeds={['homework']} />}
        empty={<NoMatches />}
      />
    </>
  );
}

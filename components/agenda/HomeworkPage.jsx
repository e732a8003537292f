import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { pickSubject, setIsTest } from '../../data/db/homework';
import { oneHomework } from '../../data/reads/homework';
import { useRead } from '../../hooks/useRead';
import { useSeenOnPage } from '../../hooks/useSeen';
import { useTodayInYear } from '../../hooks/useTodayInYear';
import { useInstantToggle, useWrite } from '../../hooks/useWrite';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { Card } from '../ui/Card';
import { Scroll } from '../ui/List';
import { Toggle } from '../ui/Toggle';
import { HomeworkCard } from './HomeworkCard';
import { StudyListButton } from './StudyListButton';
import { SubjectSelect } from './SubjectSelect';

function Corrections({ homework }) {
  const { HOMEWORK } = useWording();
  const { key, canPickSubject, isSubjectGuessed } = homework;
  const saveIsTest = useWrite(setIsTest);
  const saveSubject = useWrite(pickSubject);
  const [isTest, toggle] = useInstantToggle(key, homework.isTest, (isOn) =>
    saveIsTest({ key, isTest: isOn }),
  );
  return (
    <Card>
      <Toggle label={HOMEWORK.isTest} hint={HOMEWORK.isTestHint} isOn={isTest} onChange={toggle} />
      {canPickSubject && (
        <SubjectSelect
          value={homework}
          hint={isSubjectGuessed ? HOMEWORK.subjectGuessedHint : HOMEWORK.subjectHint}
          onChange={({ subjectKey }) => saveSubject({ key, subjectKey: subjectKey ?? '' })}
        />
      )}
    </Card>
  );
}

/** One of the school's entries, with what the user can correct about it. */
export function HomeworkPage({ recordKey = '' }) {
  const { HOMEWORK, SECTION_TITLES } = useWording();
  const { isPast } = useProfile();
  const homework = useRead(oneHomework, { today: useTodayInYear(), key: recordKey });
  const isNew = useSeenOnPage('homework', homework);
  return (
    <StudentPage title={SECTION_TITLES.homework} section="homework">
      <Scroll>
        {homework === null && (
          <SectionEmpty
            section="homework"
            icon="assignment"
            title={HOMEWORK.gone}
            hint={HOMEWORK.goneHint}
          />
        )}
        {homework && (
          <HomeworkCard homework={homework} isNew={isNew} showsDueDay isOnOwnPage>
            <StudyListButton homework={homework} />
          </HomeworkCard>
        )}
        {homework && !homework.isOwn && !isPast && <Corrections homework={homework} />}
      </Scroll>
    </StudentPage>
  );
}

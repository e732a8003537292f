import { useState } from 'react';
import { useWording } from '../../context/language';
import { setAllSeen } from '../../data/db/flags';
import { homeworkNews } from '../../data/reads/homework';
import { useRead } from '../../hooks/useRead';
import { useTodayInYear } from '../../hooks/useTodayInYear';
import { useWrite } from '../../hooks/useWrite';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { GlyphButton } from '../ui/Button';
import { List } from '../ui/List';
import { useHomeworkRows } from './homeworkRows';

/** New and changed homework of every week. What is seen here stays listed until the page closes. */
export function NewHomeworkPage() {
  const { HOMEWORK } = useWording();
  const [keys, setKeys] = useState([]);
  const items = useRead(homeworkNews, { today: useTodayInYear(), keys }, { keepsPrevious: true });
  const arrived = items?.map((item) => item.key).filter((key) => !keys.includes(key));
  if (arrived?.length) setKeys([...keys, ...arrived]);
  const markAllSeen = useWrite(setAllSeen);
  return (
    <StudentPage
      title={HOMEWORK.news}
      section="homework"
      actions={
        items?.some((item) => item.isNew) && (
          <GlyphButton
            icon="done-all"
            label={HOMEWORK.markAllSeen}
            onPress={() => markAllSeen({ section: 'homework' })}
          />
        )
      }
    >
      <List
        {...useHomeworkRows(items)}
        header={<SectionNotices section="homework" />}
        empty={
          <SectionEmpty
            section="homework"
            icon="done-all"
            title={HOMEWORK.noNews}
            hint={HOMEWORK.noNewsHint}
          />
        }
      />
    </StudentPage>
  );
}

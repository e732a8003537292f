import { useWording } from '../../context/language';
import { useHomeworkAhead } from '../../hooks/useHomework';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { List } from '../ui/List';
import { TestCard } from './TestCard';

const renderRow = (test) => <TestCard test={test} />;

export function ComingTestsPage() {
  const { TESTS } = useWording();
  return (
    <StudentPage title={TESTS.coming} section="homework">
      <List
        rows={useHomeworkAhead()?.tests}
        renderRow={renderRow}
        header={<SectionNotices section="homework" />}
        empty={
          <SectionEmpty section="homework" icon="quiz" title={TESTS.none} hint={TESTS.noneHint} />
        }
      />
    </StudentPage>
  );
}

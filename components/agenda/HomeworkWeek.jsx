import { AGENDA } from '../../constants/labels/agenda';
import { useProfile } from '../../context/profile';
import { homeworkWeek } from '../../data/reads/homework';
import { useWeekRead } from '../../hooks/useAgendaWeek';
import { mondayOf } from '../../utils/days';
import { LinkRow } from '../ui/LinkRow';
import { Spaced } from '../ui/List';
import { Meta } from '../ui/Text';
import { DayHeading, rowsByDay } from './dayRows';
import { HomeworkCard } from './HomeworkCard';
import { WeekList } from './WeekList';

const renderRow = (row) =>
  row.type === 'day' ? <DayHeading day={row.day} /> : <HomeworkCard homework={row} />;

export function HomeworkWeek({ week }) {
  const { monday, today } = week;
  const loaded = useWeekRead(homeworkWeek, monday);
  const items = loaded?.items ?? [];
  const isParent = useProfile().account.role === 'parent';

  const nextWeek = loaded?.monday === mondayOf(today) && loaded.dueNextWeek > 0 && (
    <Spaced>
      <LinkRow
        icon="update"
        title={AGENDA.dueNextWeek(loaded.dueNextWeek)}
        onPress={() => week.step(1)}
      />
    </Spaced>
  );
  // With nothing left to do in this week, the next is what matters.
  const leadsWithNextWeek = items.every((item) => item.dueOn < today);

  return (
    <WeekList
      section="homework"
      week={week}
      dots={Object.fromEntries(items.map((item) => [item.dueOn, 'homework']))}
      rows={loaded && rowsByDay(items, (item) => item.dueOn)}
      shownMonday={loaded?.monday}
      renderRow={renderRow}
      header={leadsWithNextWeek && nextWeek}
      footer={
        <>
          {!leadsWithNextWeek && nextWeek}
          {isParent && items.length > 0 && (
            <Spaced>
              <Meta centred>{AGENDA.parentTicks}</Meta>
            </Spaced>
          )}
        </>
      }
    />
  );
}

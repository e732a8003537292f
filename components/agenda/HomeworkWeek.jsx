import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { homeworkWeek } from '../../data/reads/homework';
import { useWeekRead } from '../../hooks/useAgendaWeek';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { mondayOf } from '../../utils/days';
import { dotOf } from '../../utils/homework';
import { groupBy } from '../../utils/lists';
import { LinkRow } from '../ui/LinkRow';
import { Spaced } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Meta } from '../ui/Text';
import { HomeworkActions, RoomForActions } from './HomeworkActions';
import { useHomeworkRows } from './homeworkRows';
import { NextTest } from './NextTest';
import { WeekList } from './WeekList';

const dotsOf = (items) =>
  Object.fromEntries(
    [...groupBy(items, (item) => item.dueOn)].map(([day, own]) => [day, dotOf(own)]),
  );

/** The user's own tasks must not pass for all the work that there is. */
function NotDownloadedNotice() {
  const { STATUS } = useWording();
  const health = useSectionHealth()?.homework;
  if (!health || health.isDownloaded || health.isUnused) return null;
  return <Notice>{STATUS.sectionMissing('homework')}</Notice>;
}

function WeekFooter({ week, loaded }) {
  const { AGENDA } = useWording();
  const isParent = useProfile().account.role === 'parent';
  return (
    <Spaced>
      <NotDownloadedNotice />
      {loaded.monday === mondayOf(week.today) && loaded.dueNextWeek > 0 && (
        <LinkRow
          icon="update"
          title={AGENDA.dueNextWeek(loaded.dueNextWeek)}
          onPress={() => week.showDay(loaded.nextDay)}
        />
      )}
      {isParent && <Meta centred>{AGENDA.parentTicks}</Meta>}
    </Spaced>
  );
}

export function HomeworkWeek({ week, tests }) {
  const { HOMEWORK } = useWording();
  const loaded = useWeekRead(homeworkWeek, week.monday);
  const { items, nextDay } = loaded ?? {};
  return (
    <>
      <WeekList
        section="homework"
        week={week}
        dots={dotsOf(items ?? [])}
        shownMonday={loaded?.monday}
        {...useHomeworkRows(items, week.itemKey)}
        above={tests.length > 0 && <NextTest tests={tests} />}
        emptyAction={
          nextDay && { title: HOMEWORK.nextWork(nextDay), onPress: () => week.showDay(nextDay) }
        }
        footer={
          <>
            {items?.length > 0 && <WeekFooter week={week} loaded={loaded} />}
            <RoomForActions />
          </>
        }
      />
      <HomeworkActions day={week.day} newCount={loaded?.newElsewhere} />
    </>
  );
}

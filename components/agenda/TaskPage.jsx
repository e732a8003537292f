import { useState } from 'react';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { oneHomework } from '../../data/reads/homework';
import { useRead } from '../../hooks/useRead';
import { useFirstDayAhead } from '../../hooks/useToday';
import { isCalendarDay } from '../../utils/days';
import { displayName } from '../../utils/profiles';
import { Page } from '../shell/Page';
import { Placeholder } from '../ui/Placeholder';
import { Meta } from '../ui/Text';
import { TaskForm } from './TaskForm';

const NEW_TASK = { subjectKey: null, subject: null, text: '', isTest: false };

/** Edits the user's task with this `taskKey` or, without one, adds a task for a `day`. */
export function TaskPage({ taskKey, day }) {
  const { HOMEWORK, STATUS, TASKS } = useWording();
  const profile = useProfile();
  const firstDay = useFirstDayAhead();
  const stored = useRead(oneHomework, { key: taskKey }, { enabled: Boolean(taskKey) });
  // Held from the first read on, so that the form outlives the deletion and can close itself.
  const [task, setTask] = useState(
    taskKey ? null : { ...NEW_TASK, dueOn: isCalendarDay(day) ? day : firstDay },
  );
  if (!task && stored?.isOwn) setTask(stored);

  let content = task && <TaskForm task={task} />;
  if (profile.isPast) {
    content = <Placeholder icon="history" title={STATUS.pastYear(profile.schoolYear)} />;
  } else if (!task && stored !== undefined) {
    content = <Placeholder icon="assignment" title={HOMEWORK.gone} hint={HOMEWORK.goneHint} />;
  }
  return (
    <Page
      title={taskKey ? TASKS.edit : TASKS.add}
      subtitle={<Meta variant="compact">{displayName(profile)}</Meta>}
      colour={profile.colour}
    >
      {content}
    </Page>
  );
}

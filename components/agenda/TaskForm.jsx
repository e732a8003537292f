import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { MAX_TASK_LENGTH } from '../../config/limits';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { deleteTask, saveTask } from '../../data/db/homework';
import { openTab } from '../../hooks/navigation';
import { useWrite } from '../../hooks/useWrite';
import { Button } from '../ui/Button';
import { Segments } from '../ui/Choices';
import { DayField } from '../ui/DayField';
import { Field } from '../ui/Field';
import { FormScroll } from '../ui/FormScroll';
import { GuardedButton } from '../ui/GuardedButton';
import { LeaveGuard } from '../ui/LeaveGuard';
import { SubjectSelect } from './SubjectSelect';

const TASK_SCHEMA = z.object({ text: z.string().trim().min(1).max(MAX_TASK_LENGTH) }).passthrough();

function TaskFields({ control }) {
  const { HOMEWORK, TASKS } = useWording();
  const kind = useController({ control, name: 'kind' }).field;
  const subject = useController({ control, name: 'subject' }).field;
  const day = useController({ control, name: 'dueOn' }).field;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text' });
  return (
    <>
      <Segments
        role="radio"
        label={TASKS.kind}
        options={{ task: TASKS.task, test: HOMEWORK.test }}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Field
        ref={ref}
        multiline
        label={kind.value === 'test' ? TASKS.testText : TASKS.text}
        hint={TASKS.hint}
        value={value}
        onChangeText={onChange}
        error={error && (error.type === 'too_big' ? TASKS.tooLong(MAX_TASK_LENGTH) : TASKS.noText)}
      />
      <SubjectSelect value={subject.value} onChange={subject.onChange} />
      <DayField label={TASKS.day} value={day.value} onChange={day.onChange} />
    </>
  );
}

/** Saving or deleting ends on the task's day in Agenda. Leaving with changes asks first. */
export function TaskForm({ task }) {
  const { TASKS } = useWording();
  const [key] = useState(() => task.key ?? randomUUID());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(TASK_SCHEMA),
    defaultValues: {
      kind: task.isTest ? 'test' : 'task',
      text: task.text,
      subject: { subjectKey: task.subjectKey, subject: task.subject },
      dueOn: task.dueOn,
    },
  });
  const save = useWrite(saveTask);
  const remove = useWrite(deleteTask);
  const [finishedOn, setFinishedOn] = useState(null);

  useEffect(() => {
    if (finishedOn) openTab(PATHS.agenda('homework', finishedOn, key));
  }, [finishedOn, key]);

  async function submit({ kind, text, subject, dueOn }) {
    if (await save({ key, text, dueOn, ...subject, isTest: kind === 'test' })) setFinishedOn(dueOn);
  }
  const deletion = {
    title: TASKS.deleteTitle,
    message: TASKS.deleteMessage,
    confirmTitle: TASKS.deleteConfirm,
    onConfirm: async () => (await remove({ key })) && setFinishedOn(task.dueOn),
  };
  return (
    <>
      <FormScroll>
        <TaskFields control={control} />
        <Button
          variant="filled"
          title={TASKS.save}
          isBusy={formState.isSubmitting}
          onPress={handleSubmit(submit)}
        />
        {task.key && <GuardedButton variant="danger" title={TASKS.delete} asks={deletion} />}
      </FormScroll>
      <LeaveGuard
        isOn={formState.isDirty && !finishedOn}
        title={TASKS.discardTitle}
        message={TASKS.discardMessage}
        confirmTitle={TASKS.discard}
      />
    </>
  );
}

// What the user adds to homework: tasks of their own, and corrections to the school's entries.
import { setFlags } from './flags';

/** Adds a task, or changes the one with this `key`, which keeps its tick. */
export async function saveTask(sql, profileId, { key, subjectKey, subject, dueOn, text, isTest }) {
  await sql.run(
    `INSERT INTO tasks (profileId, key, subjectKey, subject, dueOn, text, isTest, isDone)
     VALUES ($profileId, $key, $subjectKey, $subject, $dueOn, $text, $isTest, false)
     ON CONFLICT DO UPDATE SET subjectKey = $subjectKey, subject = $subject, dueOn = $dueOn,
       text = $text, isTest = $isTest`,
    { profileId, key, subjectKey, subject, dueOn, text, isTest },
  );
  sql.changed(profileId, 'tasks');
}

export async function deleteTask(sql, profileId, { key }) {
  await sql.run('DELETE FROM tasks WHERE profileId = $profileId AND key = $key', {
    profileId,
    key,
  });
  sql.changed(profileId, 'tasks');
}

export async function setDone(sql, profileId, { key, isOwn, isOn }) {
  if (!isOwn) {
    await setFlags(sql, profileId, { section: 'homework', kind: 'done', keys: [key], isOn });
    return;
  }
  await sql.run('UPDATE tasks SET isDone = $isOn WHERE profileId = $profileId AND key = $key', {
    profileId,
    key,
    isOn,
  });
  sql.changed(profileId, 'tasks');
}

/** The user's word on whether a school's entry is a test, whatever its text says. */
export async function setIsTest(sql, profileId, { key, isTest }) {
  const entry = { section: 'homework', keys: [key] };
  await setFlags(sql, profileId, { ...entry, kind: 'test', isOn: isTest });
  await setFlags(sql, profileId, { ...entry, kind: 'notTest', isOn: !isTest });
}

/** The subject of an entry for which the school named none. An empty one says that it has none. */
export async function pickSubject(sql, profileId, { key, subjectKey }) {
  await sql.run(
    `INSERT INTO homeworkSubjects (profileId, key, subjectKey) VALUES ($profileId, $key, $subjectKey)
     ON CONFLICT DO UPDATE SET subjectKey = $subjectKey`,
    { profileId, key, subjectKey },
  );
  sql.changed(profileId, 'homeworkSubjects');
}

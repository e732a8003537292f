/** Keeps what the user wants to ask a subject's teacher. Empty `text` deletes it. */
export async function saveQuestion(sql, profileId, { subjectKey, text }) {
  const key = { profileId, subjectKey };
  await sql.run(
    'DELETE FROM questions WHERE profileId = $profileId AND subjectKey = $subjectKey',
    key,
  );
  if (text) {
    await sql.run(
      'INSERT INTO questions (profileId, subjectKey, text) VALUES ($profileId, $subjectKey, $text)',
      { ...key, text },
    );
  }
  sql.changed(profileId, 'questions');
}

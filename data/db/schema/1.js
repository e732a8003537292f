export const OF_PROFILE = 'profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE';

const sectionTable = (name, columns) => `
  CREATE TABLE ${name} (
    ${OF_PROFILE}, key TEXT NOT NULL, id TEXT NOT NULL, ${columns}, PRIMARY KEY (profileId, key)
  );`;

export const createSchema1 = (sql) =>
  sql.exec(`
  CREATE TABLE accounts (
    id TEXT PRIMARY KEY, schoolCode TEXT NOT NULL, userCode TEXT NOT NULL, role TEXT NOT NULL,
    credentialRef TEXT NOT NULL, createdAt TEXT NOT NULL, lastAuthError TEXT,
    UNIQUE (schoolCode, role, userCode)
  );
  CREATE TABLE students (
    id TEXT PRIMARY KEY, schoolCode TEXT NOT NULL, remoteStudentId TEXT NOT NULL,
    position INTEGER NOT NULL, nickname TEXT, colour TEXT NOT NULL, photoPath TEXT,
    UNIQUE (schoolCode, remoteStudentId)
  );
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    studentId TEXT NOT NULL REFERENCES students (id),
    studentName TEXT NOT NULL, className TEXT, schoolName TEXT, schoolYear TEXT,
    isPast INTEGER NOT NULL DEFAULT 0, isListed INTEGER NOT NULL DEFAULT 1,
    isClosed INTEGER NOT NULL DEFAULT 0, createdAt TEXT NOT NULL
  );
  CREATE TABLE syncStates (
    ${OF_PROFILE}, section TEXT NOT NULL, lastSyncedAt TEXT, errorCode TEXT, etag TEXT, hash TEXT,
    skippedCount INTEGER NOT NULL DEFAULT 0, PRIMARY KEY (profileId, section)
  ) WITHOUT ROWID;

  CREATE TABLE subjects (
    ${OF_PROFILE}, subjectKey TEXT NOT NULL, subject TEXT NOT NULL, rank INTEGER NOT NULL,
    PRIMARY KEY (profileId, subjectKey)
  ) WITHOUT ROWID;
  ${sectionTable(
    'grades',
    `subjectKey TEXT NOT NULL, date TEXT NOT NULL, valueText TEXT NOT NULL, value REAL, weight REAL,
     kind TEXT NOT NULL, period TEXT, comment TEXT, teacher TEXT`,
  )}
  CREATE INDEX gradesByDate ON grades (profileId, date, key);
  ${sectionTable('homework', 'subjectKey TEXT, dueOn TEXT NOT NULL, assignedOn TEXT, text TEXT NOT NULL')}
  CREATE INDEX homeworkByDueDay ON homework (profileId, dueOn);
  CREATE INDEX homeworkByDaySet ON homework (profileId, assignedOn, dueOn);
  ${sectionTable(
    'topics',
    `subjectKey TEXT NOT NULL, date TEXT NOT NULL, hour INTEGER NOT NULL, topic TEXT, teacher TEXT,
     search TEXT NOT NULL`,
  )}
  CREATE INDEX topicsByDate ON topics (profileId, date, subjectKey, search);
  CREATE INDEX topicsBySubject ON topics (profileId, subjectKey, date, hour, teacher);
  ${sectionTable(
    'attendance',
    `date TEXT NOT NULL, type TEXT NOT NULL, hours INTEGER, justified INTEGER NOT NULL,
     justifiedOn TEXT, reason TEXT, justifiedBy TEXT`,
  )}
  CREATE INDEX attendanceByDate ON attendance (profileId, date, key);
  ${sectionTable('notes', 'date TEXT NOT NULL, text TEXT NOT NULL, kind TEXT, teacher TEXT')}
  CREATE INDEX notesByDate ON notes (profileId, date, key);
  ${sectionTable(
    'reportCards',
    'period TEXT NOT NULL, publishedOn TEXT NOT NULL, marks TEXT NOT NULL, documentUrl TEXT',
  )}
  ${sectionTable(
    'communications',
    'date TEXT NOT NULL, title TEXT NOT NULL, sender TEXT, body TEXT, attachments TEXT NOT NULL',
  )}
  CREATE INDEX communicationsByDate ON communications (profileId, date, key);
  CREATE TABLE documents (
    ${OF_PROFILE}, section TEXT NOT NULL, recordKey TEXT NOT NULL, slot TEXT NOT NULL,
    source TEXT, version TEXT, path TEXT, type TEXT, oversizedVersion TEXT,
    PRIMARY KEY (profileId, section, recordKey, slot)
  );

  CREATE TABLE flags (
    ${OF_PROFILE}, section TEXT NOT NULL, key TEXT NOT NULL, PRIMARY KEY (profileId, section, key)
  ) WITHOUT ROWID;
  CREATE TABLE annotations (
    ${OF_PROFILE}, date TEXT NOT NULL, subjectKey TEXT NOT NULL, hour INTEGER NOT NULL,
    subject TEXT NOT NULL, note TEXT NOT NULL DEFAULT '', search TEXT NOT NULL DEFAULT '',
    isBookmarked INTEGER NOT NULL DEFAULT 0, isCaughtUp INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (profileId, date, subjectKey, hour)
  );
  CREATE TABLE revisionRanges (
    ${OF_PROFILE}, subjectKey TEXT NOT NULL, range TEXT NOT NULL, PRIMARY KEY (profileId, subjectKey)
  );
  `);

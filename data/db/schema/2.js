import { OF_PROFILE } from './1';
import { moveSchema1 } from './moveSchema1';

const sectionTable = (name, columns) => `
  DROP TABLE ${name};
  CREATE TABLE ${name} (
    ${OF_PROFILE}, key TEXT NOT NULL, id TEXT NOT NULL,
    revision INTEGER NOT NULL, arrivedAt TEXT NOT NULL, changedAt TEXT,
    ${columns}, PRIMARY KEY (profileId, key)
  );`;

const newsIndex = (name) =>
  `CREATE INDEX ${name}News ON ${name} (profileId, key, revision) WHERE revision > 0;`;

const NEW_TABLES = `
  ALTER TABLE students RENAME TO oldStudents;
  ALTER TABLE flags RENAME TO oldFlags;
  ALTER TABLE annotations RENAME TO oldAnnotations;

  CREATE TABLE students (
    id TEXT PRIMARY KEY, schoolCode TEXT NOT NULL, remoteStudentId TEXT NOT NULL,
    position INTEGER NOT NULL, nickname TEXT, colour TEXT NOT NULL, photoPath TEXT
  );
  CREATE TABLE parent (id INTEGER PRIMARY KEY CHECK (id = 1), name TEXT, photoPath TEXT);

  ALTER TABLE profiles ADD period TEXT;
  ALTER TABLE syncStates ADD skippedField TEXT;
  ALTER TABLE syncStates ADD errorField TEXT;
  ALTER TABLE syncStates ADD isUnused INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE syncStates ADD firstSyncedAt TEXT;
  ALTER TABLE syncStates ADD lastKey INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE documents ADD isOutdated INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE records (
    ${OF_PROFILE}, section TEXT NOT NULL, key TEXT NOT NULL, id TEXT NOT NULL,
    sentPrint TEXT, contentPrint TEXT, placePrint TEXT, textPrint TEXT, newsPrint TEXT,
    day TEXT, kind TEXT, hour INTEGER, term TEXT, isExpiring INTEGER NOT NULL DEFAULT 0, valueText TEXT,
    revision INTEGER NOT NULL, arrivedAt TEXT NOT NULL, changedAt TEXT, previousValueText TEXT,
    status TEXT NOT NULL DEFAULT 'listed', withdrawnAt TEXT, withdrawalSize INTEGER, emptied TEXT,
    isShown INTEGER NOT NULL DEFAULT 0, sent TEXT,
    PRIMARY KEY (profileId, section, key)
  );
  CREATE INDEX unlistedRecords ON records (profileId, section) WHERE status != 'listed';

  CREATE TABLE flags (
    ${OF_PROFILE}, section TEXT NOT NULL, key TEXT NOT NULL, kind TEXT NOT NULL,
    revision INTEGER NOT NULL, PRIMARY KEY (profileId, section, key, kind)
  ) WITHOUT ROWID;
  CREATE TABLE annotations (
    ${OF_PROFILE}, key TEXT NOT NULL, groupId TEXT NOT NULL,
    date TEXT NOT NULL, subjectKey TEXT NOT NULL, subject TEXT, hour INTEGER, topic TEXT,
    note TEXT NOT NULL DEFAULT '', search TEXT NOT NULL DEFAULT '',
    isBookmarked INTEGER NOT NULL DEFAULT 0, PRIMARY KEY (profileId, key)
  );
  CREATE TABLE tasks (
    ${OF_PROFILE}, key TEXT NOT NULL, subjectKey TEXT, subject TEXT, dueOn TEXT NOT NULL,
    text TEXT NOT NULL, isTest INTEGER NOT NULL DEFAULT 0, isDone INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (profileId, key)
  );
  CREATE TABLE homeworkSubjects (
    ${OF_PROFILE}, key TEXT NOT NULL, subjectKey TEXT NOT NULL, PRIMARY KEY (profileId, key)
  ) WITHOUT ROWID;
  CREATE TABLE targets (
    ${OF_PROFILE}, subjectKey TEXT NOT NULL, target REAL NOT NULL, nextWeight REAL NOT NULL,
    PRIMARY KEY (profileId, subjectKey)
  ) WITHOUT ROWID;
  CREATE TABLE questions (
    ${OF_PROFILE}, subjectKey TEXT NOT NULL, text TEXT NOT NULL, PRIMARY KEY (profileId, subjectKey)
  );
`;

// They start empty, and the upgrade's last step reads the records into them.
const SECTION_TABLES = `
  ${sectionTable(
    'grades',
    `previousValueText TEXT, subjectKey TEXT NOT NULL, date TEXT NOT NULL, valueText TEXT NOT NULL,
     value REAL, weight REAL, isCounted INTEGER NOT NULL, kind TEXT NOT NULL, period TEXT,
     comment TEXT, teacher TEXT`,
  )}
  CREATE INDEX gradesByDate ON grades (profileId, date, key);
  ${sectionTable(
    'homework',
    'subjectKey TEXT, dueOn TEXT, assignedOn TEXT, text TEXT NOT NULL, search TEXT NOT NULL',
  )}
  CREATE INDEX homeworkByDueDay ON homework (profileId, dueOn, subjectKey, assignedOn);
  CREATE INDEX homeworkByDaySet ON homework (profileId, assignedOn, dueOn);
  ${sectionTable(
    'topics',
    `subjectKey TEXT NOT NULL, date TEXT NOT NULL, hour INTEGER, topic TEXT, teacher TEXT,
     search TEXT NOT NULL`,
  )}
  CREATE INDEX topicsByDate ON topics (profileId, date, subjectKey, hour, search);
  CREATE INDEX topicsBySubject ON topics (profileId, subjectKey, date, hour, teacher);
  ${sectionTable(
    'attendance',
    `date TEXT NOT NULL, type TEXT NOT NULL, hours REAL, justified INTEGER,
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
    `date TEXT NOT NULL, title TEXT NOT NULL, sender TEXT, attachments TEXT NOT NULL,
     search TEXT NOT NULL, body TEXT`,
  )}
  CREATE INDEX communicationsByDate ON communications (profileId, date, key);
  ${['grades', 'homework', 'attendance', 'notes', 'communications'].map(newsIndex).join('\n')}
`;

export async function upgradeToSchema2(sql) {
  // In this mode a renamed table does not take the other tables' references with it.
  await sql.exec(`PRAGMA legacy_alter_table = ON; ${NEW_TABLES} PRAGMA legacy_alter_table = OFF;`);
  await moveSchema1(sql);
  await sql.exec(`DROP TABLE oldStudents; DROP TABLE oldFlags; DROP TABLE oldAnnotations;
    DELETE FROM subjects; ${SECTION_TABLES}`);
}

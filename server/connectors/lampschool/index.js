import { Refusal } from '../../refusals.js';
import { fetchCircular, fetchDiary, fetchUser } from './platform.js';
import { readSchools } from './schools.js';
import { schoolYearOf, SECTION_READERS } from './sections.js';
import { fromStored } from './text.js';

// Long enough for the sections of one sync, and short enough for the next refresh to be fresh.
const KEEP_REPLY_MS = 5000;
const HIGHEST_PARENT_ID = 2_100_000_000;

const roleOf = ({ idutente }) => (Number(idutente) > HIGHEST_PARENT_ID ? 'student' : 'parent');

/** The connector to LAMPSchool, a register that schools run on their own servers. */
export function createConnector(env, { keepReplyMs = KEEP_REPLY_MS } = {}) {
  const schools = readSchools(env.LAMPSCHOOL_SCHOOLS);
  const replies = new Map();

  /** The platform answers with everything at once, so the sections of a sync share one call. */
  function sharedDiary(school, user, signal) {
    // By user: a parent and the child have the same token, but not the same circulars.
    const key = [school.code, user.idutente, user.token].join('/');
    if (!replies.has(key)) {
      const reply = fetchDiary(school, user, signal);
      const forget = () => replies.delete(key);
      reply.then(() => setTimeout(forget, keepReplyMs).unref(), forget);
      replies.set(key, reply);
    }
    return replies.get(key);
  }

  function schoolOf(session) {
    if (!schools.has(session.schoolCode)) throw new Refusal('session_expired');
    return schools.get(session.schoolCode);
  }

  async function openDiary(session, signal) {
    const diary = await sharedDiary(schoolOf(session), session.user, signal);
    if (!diary) throw new Refusal('not_your_student');
    return diary;
  }

  return {
    platform: 'LAMPSchool',

    async signIn({ schoolCode, role, ...credentials }) {
      const school = schools.get(schoolCode);
      if (!school) throw new Refusal('unknown_school');
      const found = await fetchUser(school, credentials);
      if (!found) return { students: [] };
      if (!found.token || roleOf(found) !== role) throw new Refusal('wrong_credentials');

      const { idutente, alunno, token, nome, cognome, classe } = found;
      const user = { idutente, alunno, token };
      // Only the diary tells the year. The sync that follows reads the same reply.
      const diary = await sharedDiary(school, user, credentials.signal);
      if (!diary) return { students: [] };
      const student = {
        remoteStudentId: alunno,
        name: `${fromStored(nome)} ${fromStored(cognome)}`,
        class: fromStored(classe),
        school: school.name,
        year: schoolYearOf(diary),
      };
      return { session: { schoolCode, user }, students: [student] };
    },

    async readSection({ session, section, signal }) {
      const school = schoolOf(session);
      const read = SECTION_READERS[section];
      if (!read || school.withhold.includes(section)) throw new Refusal('not_found');
      const diary = await openDiary(session, signal);
      return { year: schoolYearOf(diary), records: read(diary, school) };
    },

    async openDocument({ session, documentId, signal }) {
      const school = schoolOf(session);
      if (school.withhold.includes('communications')) throw new Refusal('not_found');
      const diary = await openDiary(session, signal);
      // The platform would hand any document to any user.
      const circular = diary.circolari.find(({ idCircolare }) => `${idCircolare}` === documentId);
      const body = circular && (await fetchCircular(school, session.user, circular, signal));
      return { year: schoolYearOf(diary), file: body && { body, contentType: 'application/pdf' } };
    },
  };
}

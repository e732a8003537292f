import { MAX_PASSWORD_LENGTH, MAX_USER_CODE_LENGTH } from '../../../contract/limits.js';
import { listOf } from './common.js';
import { counted, plural } from './grammar.js';

const roleWord = (role) => (role === 'parent' ? 'genitore' : 'studente');

export const ROLE_NAMES = { student: 'Studente', parent: 'Genitore' };

export const ACCOUNTS = {
  tagline: 'Voti, compiti, lezioni e assenze, pronti anche senza connessione.',
  platformNote: (platform) =>
    platform
      ? `L’app funziona solo se la tua scuola usa il registro elettronico “${platform}”.`
      : 'L’app funziona solo se la tua scuola usa il registro elettronico a cui è collegata.',
  add: 'Aggiungi account',
  addHint: 'Usa le credenziali del registro che ti ha dato la scuola.',
  schoolCode: 'Codice scuola',
  userCode: 'Codice utente',
  password: 'Password',
  reveal: 'Mostra ciò che ho scritto',
  role: 'Accedo come',
  faults: {
    schoolCodeMissing: 'Inserisci il codice scuola',
    schoolCodeInvalid: 'Il codice scuola ha da 4 a 12 lettere o cifre',
    userCodeMissing: 'Inserisci il codice utente',
    userCodeTooLong: `Il codice utente ha al massimo ${MAX_USER_CODE_LENGTH} caratteri`,
    passwordMissing: 'Inserisci la password',
    passwordTooLong: `La password ha al massimo ${MAX_PASSWORD_LENGTH} caratteri`,
  },
  roleHints: {
    student: 'Se sono credenziali da genitore, scegli Genitore in alto.',
    parent: 'Se sono credenziali da studente, scegli Studente in alto.',
  },
  demoOffer: 'Usa un accesso di prova',
  demoHint: 'Questo è un registro di prova. Scuole e studenti sono inventati.',
  demoTitle: ({ role, schoolCode }) =>
    `${role === 'parent' ? 'Genitore' : 'Studente'} di prova, ${schoolCode}`,
  names: (names) => listOf(names),
  passwordFor: ({ userCode, schoolCode }) =>
    `Inserisci la password attuale di “${userCode}” presso ${schoolCode}. Ciò che è su questo dispositivo resta.`,
  offlineSignIn: 'Collegati a internet per accedere',
  discardTitle: 'Uscire senza aggiungere l’account?',
  discardMessage: 'Ciò che hai scritto andrà perso.',
  discard: 'Esci',

  manage: 'Gestisci account',
  describe: ({ role, userCode }) => `Account ${roleWord(role)} “${userCode}”`,
  kinds: { student: 'Account studente', parent: 'Account genitore' },
  roleDetail: 'Ruolo',
  signedIn: 'Accesso attivo',
  signedOut: 'Serve la password',
  noStudents: 'Nel registro non risultano più studenti per questo account.',
  unlisted: 'Non più in elenco',
  pastYears: (count) => count > 0 && counted(count, 'anno passato', 'anni passati'),
  remove: 'Rimuovi',
  removeTitle: (role, school) => `Rimuovere l’account ${roleWord(role)} presso ${school}?`,
  removeConfirm: 'Rimuovi account',
  deleteProfile: 'Elimina profilo',
  deleteProfileTitle: (name) => `Eliminare il profilo di ${name}?`,
  deleteConfirm: 'Elimina per sempre',
  removalMessage:
    'Tutto ciò che è indicato qui sotto viene tolto da questo dispositivo: dati e documenti, insieme alle tue spunte, ai tuoi compiti, obiettivi e appunti. Il registro della scuola non cambia.',
  yearsThatGo: (years) => `${plural(years.length, 'Anno', 'Anni')}: ${listOf(years)}`,
  studentGoes: 'Vengono tolti anche soprannome, colore e foto.',
  studentStays: 'Soprannome, colore e foto restano, per i suoi altri profili.',
  signInGoes: ({ userCode, schoolCode }) =>
    `Viene tolto anche l’accesso di “${userCode}” presso ${schoolCode}.`,
  cannotReturn:
    'Il registro non può inviare di nuovo gli anni passati, né i dati di chi ha lasciato la scuola.',
};

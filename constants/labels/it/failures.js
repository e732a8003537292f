import { MAX_BACKUP_BYTES, MAX_PHOTO_BYTES } from '../../../config/limits.js';
import { MAX_REPLY_BYTES, MAX_REPLY_RECORDS, MEGABYTE } from '../../../contract/limits.js';

const megabytes = (bytes) => `${bytes / MEGABYTE} MB`;

export const FAILURES = {
  offline: 'Collegati a internet per aggiungere un account',
  rejected: 'Codice utente o password non accettati',
  unknownSchool: 'Scuola non trovata nel registro elettronico',
  noStudents: 'Nel registro questo account non ha studenti. Chiedi alla segreteria di associarli.',
  badRequest: 'Il registro non ha potuto leggere le credenziali. Controlla ogni campo.',
  tooManyAttempts: 'Troppi tentativi. Aspetta qualche minuto e riprova.',
  unreachable: 'Il registro non risponde.',
  timeout: 'Il registro non risponde in tempo.',
  unreadable:
    'La risposta del registro non è leggibile. Può dipendere dalla pagina di accesso di una rete Wi-Fi.',
  tooLarge: `La risposta supera ${megabytes(MAX_REPLY_BYTES)} o ${MAX_REPLY_RECORDS.toLocaleString('it')} voci, quindi è stata rifiutata.`,
  expired: 'Il registro non ha accettato un nuovo accesso.',
  forbidden: 'Il registro non mostra questi dati a questo account.',
  missing: 'Questo contenuto non è più nel registro.',
  cancelled: 'L’operazione è stata interrotta prima della fine.',
  noBackend: 'Questa versione dell’app non ha un indirizzo sicuro per il registro.',
  unused: 'La scuola non usa questa parte del registro.',
  locked: 'Impossibile leggere le credenziali salvate. Sblocca il dispositivo e riprova.',
  diskFull: 'La memoria del dispositivo è piena. Libera un po’ di spazio e riprova.',
  unexpected: 'Qualcosa è andato storto nell’app. Riprova.',
  notSaved: 'Salvataggio non riuscito.',
  notADocument:
    'Ciò che è arrivato non è il documento. Può dipendere dalla pagina di accesso di una rete Wi-Fi.',
  offlineDocument: 'Non è ancora stato scaricato. Collegati a internet per aprirlo.',
  noViewer: 'Nessuna app di questo dispositivo apre file di questo tipo. Usa Condividi.',
  photoTooLarge: `Scegli una foto sotto i ${megabytes(MAX_PHOTO_BYTES)}.`,
  notAPhoto: 'Quel file non è un’immagine che si possa mostrare.',
  notABackup: 'Quel file non è un backup salvato da questa app. Non è cambiato nulla.',
  damagedBackup:
    'Quel backup è incompleto o danneggiato. Non è cambiato nulla. Prova con un’altra copia.',
  newerBackup:
    'Quel backup viene da una versione più recente dell’app. Aggiornala, poi ripristinalo.',
  backupTooLarge: `Quel file supera ${megabytes(MAX_BACKUP_BYTES)}, quindi non è un backup. Non è cambiato nulla.`,
  tooMuchToBackUp: `Il backup supererebbe ${megabytes(MAX_BACKUP_BYTES)}. Svuota la cache, che toglie i documenti scaricabili di nuovo, e riprova.`,
  clipboard: 'Il browser non ha permesso di copiare il testo.',
};

export const OPENING = {
  title: 'Impossibile aprire il diario',
  reasons: {
    newerDatabase: 'È stato salvato da una versione più recente dell’app. Aggiornala per aprirlo.',
    upgradeFailed:
      'Questa versione dell’app non è riuscita a convertirlo. C’è ancora tutto, com’era. Riprova, o aspetta il prossimo aggiornamento dell’app.',
    diskFull:
      'Non è stato eliminato nulla. La memoria del dispositivo è piena: libera un po’ di spazio e riprova.',
    unexpected: 'Non è stato eliminato nulla. Se riprovare non basta, riavvia il dispositivo.',
  },
  otherOptions: 'Altre opzioni',
  startOver: 'Ricomincia da capo',
  startOverTitle: 'Cancellare tutto da questo dispositivo?',
  startOverMessage:
    'Account, anni passati, spunte e appunti vengono cancellati per sempre. Il registro della scuola non cambia.',
  startOverConfirm: 'Cancella tutto',
};

import { shortDay } from './dates.js';
import { inText } from './grammar.js';

export const BACKUP = {
  title: 'Backup',
  hint: 'Anni passati, appunti e spunte sono solo su questo dispositivo. Un backup li porta su uno nuovo.',
  save: 'Salva un backup',
  saveTitle: 'Il backup contiene dati scolastici',
  saveMessage:
    'È un unico file con voti, assenze, note e documenti scaricati di ogni profilo, e con tutto ciò che hai aggiunto. Non contiene password. Chiunque abbia il file può leggerlo, quindi tienilo in un posto riservato.',
  saveConfirm: 'Salva backup',
  downloaded: 'Il backup è tra i file scaricati dal browser.',
  restore: 'Ripristina un backup',
  restoreHint: 'Il ripristino aggiunge ciò che manca qui, e mantiene appunti, spunte e accessi.',
  restoring: 'Ripristino in corso… Può volerci un momento.',
  restored: (savedAt) => `Il backup di ${inText(shortDay(savedAt))} è stato ripristinato.`,
};

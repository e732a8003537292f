export const listOf = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} e ${items.at(-1)}` : items.join('');

export const COMMON = {
  appName: 'School Grade Diary',
  back: 'Indietro',
  close: 'Chiudi',
  clearSearch: 'Cancella la ricerca',
  cancel: 'Annulla',
  done: 'Fine',
  share: 'Condividi',
  copied: 'Testo copiato',
  today: 'Oggi',
  loading: 'Caricamento',
  unread: 'Da leggere',
  unreadCount: (count) => `${count} da leggere`,
  newCount: (count) => `${count} novità`,
  markAllRead: 'Segna tutto come letto',
  badge: (count) => (count > 9 ? '9+' : `${count}`),
};

export const SECTION_TITLES = {
  grades: 'Voti',
  homework: 'Compiti',
  topics: 'Argomenti',
  attendance: 'Assenze',
  notes: 'Note',
  reportCards: 'Pagelle',
  communications: 'Circolari',
};

export const SHELL = {
  tabs: {
    grades: 'Voti',
    agenda: 'Agenda',
    attendance: 'Assenze',
    notes: 'Note',
    more: 'Altro',
  },
  switchProfile: 'Cambia profilo',
  schoolYear: 'Anno scolastico',
  refresh: 'Aggiorna',
  tryAgain: 'Riprova',
  crashTitle: 'Questa schermata ha avuto un problema',
  crashHint: 'I tuoi dati sono al sicuro su questo dispositivo.',
  goHome: 'Vai ai voti',
  notFoundTitle: 'Questa pagina non esiste',
  otherTabTitle: 'Il diario è aperto in un’altra scheda',
  otherTabHint: 'Chiudi quella scheda e si aprirà qui.',
};

import { listOf, SECTION_TITLES } from './common.js';

export const MORE = {
  hints: {
    profile: 'L’anno in sintesi',
    family: 'Tutti in una schermata',
    reportCards: 'Voti finali e documenti',
    communications: 'Avvisi della scuola',
    accounts: 'Aggiungi, accedi o rimuovi',
    settings: 'Aggiornamenti, medie e backup',
  },
};

export const SETTINGS = {
  title: 'Impostazioni',
  autoSync: 'Aggiorna all’avvio',
  autoSyncHint: 'Anche quando torna la connessione, e dopo 15 minuti fuori dall’app.',
  averageMethod: 'Calcolo della media',
  methods: { weighted: 'Ponderata', simple: 'Aritmetica' },
  methodHint: 'Nella media ponderata ogni voto conta per il peso che gli ha dato il docente.',
  language: 'Lingua',
  deviceLanguage: 'Automatica',
  languageHint: 'Se è automatica, segue il dispositivo. Ciò che scrive la scuola resta com’è.',
  clearCache: 'Svuota la cache',
  clearHint: 'Libera spazio togliendo ciò che si può scaricare di nuovo.',
  clearTitle: 'Togliere i dati scaricati?',
  clearMessage:
    'L’app aggiorna tutti i profili, poi toglie i dati e i documenti che il registro ha appena confermato di poter inviare di nuovo. Restano account, spunte, ciò che risulta letto, i tuoi compiti e appunti, e gli anni passati o chiusi.',
  clearOffline:
    'Senza connessione il registro non può confermare nulla. Resta tutto, a meno che poi tu non lo cancelli comunque.',
  clearConfirm: 'Svuota ora',
  clearing: 'Controllo di ciò che il registro può inviare di nuovo…',
  cleared: 'Cache svuotata. Aggiorna per scaricare di nuovo.',
  notAllCleared: 'Ciò che il registro non ha confermato è rimasto.',
  stayed: 'Questo è rimasto, perché il registro non ha confermato di poterlo inviare di nuovo:',
  sectionList: (sections) => listOf(sections.map((name) => SECTION_TITLES[name])),
  eraseAnyway: 'Cancella comunque',
  eraseTitle: 'Cancellare ciò che potrebbe non tornare?',
  eraseMessage:
    'Se il registro non ha più questi dati e documenti, sono persi per sempre. Restano spunte, i tuoi compiti e appunti, e gli anni passati o chiusi.',
  eraseConfirm: 'Cancella ora',
  privacyHint: 'Che cosa resta qui, e che cosa viene inviato.',
  testNotification: 'Invia una notifica di prova',
  testNotificationHint: 'Compare dentro l’app, e non contiene dati scolastici.',
  testMessage: 'Notifica di prova: le notifiche funzionano',
  version: (version) => `Versione dell’app ${version}`,
};

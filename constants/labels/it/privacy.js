export const PRIVACY = {
  title: 'Privacy',
  summary: 'Il tuo diario resta su questo dispositivo. L’app non ha pubblicità e non ti traccia.',
  parts: {
    kept: {
      title: 'Che cosa resta qui',
      text: 'I dati e i documenti del registro della tua scuola, e tutto ciò che aggiungi: appunti, spunte, compiti, nomi e foto. Un telefono conserva la password nella sua memoria protetta. Un browser la dimentica quando chiudi la pagina.',
    },
    sent: {
      title: 'Che cosa viene inviato',
      text: 'Le tue credenziali vanno al server che collega questa app al registro, e da lì alla tua scuola. Poi l’app chiede i tuoi dati, e scarica i documenti da dove la scuola li conserva. Ciò che aggiungi tu non viene mai inviato a nessuno dei due.',
    },
    logged: {
      title: 'Che cosa sa il server',
      text: 'Inoltra i tuoi dati senza conservarli. Di ogni richiesta annota tipo, ora ed esito, senza nomi, password o voti. Chi lo gestisce può vedere il tuo indirizzo internet, e il registro può annotare i tuoi accessi e i documenti che apri.',
    },
    copied: {
      title: 'Copie',
      text: 'Scegli tu chi riceve un documento, un testo o un backup che condividi. Un backup contiene i dati scolastici e ciò che hai aggiunto, ma nessuna password. Non è cifrato, quindi tienilo in un posto riservato. Anche i backup di un iPhone includono il diario, senza password.',
    },
    erased: {
      title: 'Cancellazione',
      text: 'Quando rimuovi un account, la sua password e i suoi dati vengono cancellati da questo dispositivo, ma non dai backup che hai salvato. Fallo prima di eliminare l’app, perché un iPhone può conservare le password anche dopo. Per i dati che restano nel registro, rivolgiti alla tua scuola.',
    },
  },
};

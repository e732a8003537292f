export const PRIVACY = {
  title: 'Privacy',
  summary: 'Your diary stays on this device. The app has no ads, and does not track you.',
  parts: {
    kept: {
      title: 'What is kept here',
      text: 'The records and documents of your school’s register, and all that you add: notes, ticks, tasks, names and photos. A phone keeps your password in its secure store. A browser forgets it when the page closes.',
    },
    sent: {
      title: 'What is sent',
      text: 'Your sign-in goes to the server that connects this app to the register, and from there to your school. The app then asks for your records, and downloads documents from where the school keeps them. What you add is never sent to either.',
    },
    logged: {
      title: 'What the server knows',
      text: 'It passes your records on and stores none. It logs the kind, time and result of each request, without names, passwords or marks. Whoever runs it can see your internet address, and the register may log your sign-ins and the documents that you open.',
    },
    copied: {
      title: 'Copies',
      text: 'You choose who gets a document, a text or a backup file that you share. A backup holds school records and what you added, but no password. It is not encrypted, so keep it somewhere private. An iPhone’s own backups also include the diary, without passwords.',
    },
    erased: {
      title: 'Erasing',
      text: 'Removing an account erases its password and records from this device, but not from backups that you have saved. Do that before you delete the app, since an iPhone can keep passwords afterwards. For what the register itself holds, ask your school.',
    },
  },
};

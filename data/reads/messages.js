import { isNew } from '../db/fragments';
import { attachmentDocuments } from '../sections';

const newestPage = (table, columns) => ({
  tables: [table, 'flags'],
  async load(sql, profileId, { limit }) {
    const items = await sql.all(
      `SELECT key, revision, changedAt, date, ${columns}, ${isNew(table)} AS isNew FROM ${table}
       WHERE profileId = $profileId ORDER BY date DESC, key DESC LIMIT $limit`,
      { profileId, limit },
    );
    return { items, hasMore: items.length === limit };
  },
});

export const notesPage = newestPage('notes', 'text, kind, teacher');

export const communicationsPage = newestPage(
  'communications',
  `title, sender, attachments != '[]' AS hasAttachments`,
);

export const oneCommunication = {
  tables: ['communications', 'flags'],
  async load(sql, profileId, { key }) {
    const row = await sql.first(
      `SELECT *, ${isNew('communications')} AS isNew FROM communications
       WHERE profileId = $profileId AND key = $key`,
      { profileId, key },
    );
    if (!row) return null;
    const attachments = JSON.parse(row.attachments);
    return { ...row, attachments: attachmentDocuments({ key, attachments }) };
  },
};

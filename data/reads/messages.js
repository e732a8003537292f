import { searchWords, withoutPunctuation } from '../../utils/search';
import { isNew } from '../db/fragments';
import { attachmentDocuments } from '../sections';

async function newestPage(sql, table, { columns, condition = 'true', ...parameters }) {
  const items = await sql.all(
    `SELECT key, revision, changedAt, date, ${columns}, ${isNew(table)} AS isNew FROM ${table}
     WHERE profileId = $profileId AND ${condition} ORDER BY date DESC, key DESC LIMIT $limit`,
    parameters,
  );
  return { items, hasMore: items.length === parameters.limit };
}

export const notesPage = {
  tables: ['notes', 'flags'],
  load: (sql, profileId, { limit }) =>
    newestPage(sql, 'notes', { columns: 'text, kind, teacher', profileId, limit }),
};

/** The newest communications that hold every word of `query`. */
export const communicationsPage = {
  tables: ['communications', 'flags'],
  async load(sql, profileId, { query = '', limit }) {
    const holding = (words) =>
      newestPage(sql, 'communications', {
        columns: `title, sender, attachments != '[]' AS hasAttachments`,
        condition: 'NOT EXISTS (SELECT 1 FROM json_each($words) WHERE NOT instr(search, value))',
        profileId,
        words,
        limit,
      });
    const words = searchWords(query);
    const page = await holding(words);
    const bareWords = !page.items.length && withoutPunctuation(words);
    return bareWords ? holding(bareWords) : page;
  },
};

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

import { markValue } from '../../utils/marks';
import { findDocument } from '../db/documents';
import { isNew } from '../db/fragments';
import { reportCardDocument } from '../sections';

export const allReportCards = {
  tables: ['reportCards', 'flags'],
  async load(sql, profileId) {
    const cards = await sql.all(
      `SELECT *, ${isNew('reportCards')} AS isNew FROM reportCards
       WHERE profileId = $profileId ORDER BY publishedOn DESC, key DESC`,
      { profileId },
    );
    return cards.map((card) => ({
      ...card,
      marks: JSON.parse(card.marks).map((each) => ({ ...each, value: markValue(each.mark ?? '') })),
      document: card.documentUrl && reportCardDocument(card),
    }));
  },
};

export const storedDocument = { tables: ['documents'], load: findDocument };

import { findDocument } from '../db/documents';
import { reportCardDocument } from '../sections';

export const allReportCards = {
  tables: ['reportCards'],
  async load(sql, profileId) {
    const cards = await sql.all(
      'SELECT * FROM reportCards WHERE profileId = $profileId ORDER BY publishedOn DESC, key DESC',
      { profileId },
    );
    return cards.map((card) => ({
      ...card,
      marks: JSON.parse(card.marks),
      document: card.documentUrl && reportCardDocument(card),
    }));
  },
};

export const storedDocument = { tables: ['documents'], load: findDocument };

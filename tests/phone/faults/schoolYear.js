// One student's year in the register. Each record has a serial number that never changes and that
// the app does not know of, so the checks can tell which record is which whatever its id.
import { SECTION_NAMES } from '../../../contract/sections';
import { shiftDay } from '../../../utils/days';
import { range } from '../../../utils/lists';

/** Every record holds a stamp in this column: whose it is, of which year, its serial and its version. */
export const STAMPED = {
  grades: 'comment',
  homework: 'text',
  topics: 'topic',
  attendance: 'reason',
  notes: 'text',
  reportCards: `marks ->> '$[0].mark'`,
  communications: 'title',
};

const FIELDS = {
  grades: ({ date, stamp, part }) => ({
    subject: 'Maths',
    date,
    valueText: '7',
    period: part,
    comment: stamp,
  }),
  homework: ({ date, stamp }) => ({ dueOn: date, text: stamp }),
  topics: ({ date, stamp }) => ({ date, subject: 'Maths', hour: 1, topic: stamp }),
  attendance: ({ date, stamp }) => ({ date, type: 'absence', justification: { reason: stamp } }),
  notes: ({ date, stamp }) => ({ date, text: stamp }),
  reportCards: ({ date, stamp, serial }, url) => ({
    period: `Term ${serial}`,
    publishedOn: date,
    marks: [{ subject: 'Maths', mark: stamp }],
    documentUrl: url,
  }),
  communications: ({ date, stamp }, url) => ({
    date: `${date}T10:00:00Z`,
    title: stamp,
    attachments: [{ name: 'a.pdf', url }],
  }),
};

/** The fewest records whose going is wholesale by their number alone. */
const BULK = 20;

export const ownerOf = (student, label) => `<${student} ${label}>`;
export const serialOf = (stamp) => /> (\d+)\./.exec(stamp)[1];
export const documentOf = (stamp) => `%PDF-1.7 ${stamp} %%EOF`;

export class SchoolYear {
  records = [];
  hidesYear = false;

  constructor(key, year) {
    Object.assign(this, { key, year, name: `${year}/${year + 1}` });
    for (const section of SECTION_NAMES) this.add(section, 0);
    this.add('grades', 1);
    this.add('homework', 0);
    if (key.endsWith('s-2')) range(1, BULK).forEach(() => (this.add('notes').part = 'bulk'));
  }

  get label() {
    return this.hidesYear ? null : this.name;
  }

  inSection = (section) =>
    this.records.filter((each) => each.section === section && !each.isRemoved);
  listed = (section) => this.inSection(section).filter((record) => !record.isHidden);
  changeable = (section) => this.listed(section).filter((record) => record.part !== 'bulk');

  recordsOf = (section) =>
    this.listed(section).map((record) => ({
      id: record.id,
      ...FIELDS[section](record, `/students/${this.key.split('/')[1]}/${section}/${record.serial}`),
    }));

  /** It takes the lowest id that no listed record has. */
  add(section, choice) {
    // Without a year, no app could tell which year a record is of.
    if (this.hidesYear) return undefined;
    const ids = this.listed(section).map((record) => record.id);
    const serial = this.records.length;
    const hasTerm = section === 'grades' && !this.inSection(section).some((each) => each.isHidden);
    const record = {
      section,
      serial,
      id: range(0, ids.length).find((id) => !ids.includes(id)),
      date: shiftDay(`${this.year}-10-01`, serial),
      part: hasTerm ? `T${1 + (choice % 2)}` : null,
      version: 0,
    };
    this.records.push(record);
    this.edit(record);
    return record;
  }

  edit(record) {
    if (record)
      record.stamp = `${ownerOf(this.key, this.name)} ${record.serial}.${++record.version}`;
  }

  /** The school deletes it for good. */
  remove(record) {
    if (record) record.isRemoved = true;
  }

  /** Hands the ids round, or now and then gives all records one id. */
  renumber(section, choice) {
    this.inSection(section).forEach((record, index, all) => {
      record.id = choice % 4 === 1 ? 0 : (index + choice) % (all.length + 1);
    });
  }

  hide(isHidden) {
    for (const record of this.records) record.isHidden ||= isHidden(record);
  }

  listAll() {
    this.hidesYear = false;
    for (const record of this.records) record.isHidden = false;
  }
}

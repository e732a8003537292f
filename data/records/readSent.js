import { fast1a52hexutf as hash } from 'fnv-plus';
import { readRecord } from '../../contract/records';

/** Short, and without the text itself, so that "Clear cache" can keep it. */
export const printOf = (value) => hash(JSON.stringify(value));

function fingerprintsOf(section, row) {
  const { place, day, kind = null, hour = null, term = null, text } = section.identify(row);
  const content = section.columns.filter((name) => name !== 'search').map((name) => row[name]);
  return {
    contentPrint: printOf(content),
    placePrint: printOf(place),
    textPrint: text ? printOf(text) : null,
    newsPrint: printOf(section.newsOf(row)),
    day,
    kind,
    hour,
    term,
  };
}

/**
 * What the register sent, with the `row` that we read from it and its fingerprints. One that cannot
 * be read gives only the `field` at fault.
 */
export function readSent(section, value) {
  const { record, field } = readRecord(section.name, value);
  if (!record) return { field };
  const row = section.toRow(record);
  const sent = JSON.stringify(value);
  return {
    id: record.id,
    sent,
    sentPrint: hash(sent),
    isExpiring: record.expires,
    valueText: row.valueText ?? null,
    ...fingerprintsOf(section, row),
    row,
  };
}

import { createHash } from 'node:crypto';
import { readRecord } from '../contract/records.js';
import { Refusal } from './refusals.js';

const DAY_FIELDS = ['date', 'dueOn', 'assignedOn', 'publishedOn'];

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isBlank = (value) => value == null || (typeof value === 'string' && value.trim() === '');
// A Date, or a date library's own kind.
const isMoment = (value) => typeof value?.toJSON === 'function';

/** JSON writes a moment in UTC, where midnight in Rome is the day before. We cannot know the zone. */
function refuseMoments(section, record) {
  const field = DAY_FIELDS.find((name) => isMoment(record?.[name]));
  if (!field) return;
  const message = `The connector gave a Date for "${field}" in ${section}, not a day as YYYY-MM-DD`;
  const cause = Object.assign(new Error(message), { code: `DATE_OBJECT:${section}.${field}` });
  throw new Refusal('register_failed', { message, cause });
}

function withDatesAsText(section, record) {
  if (section === 'communications') {
    return isMoment(record?.date) ? { ...record, date: record.date.toJSON() } : record;
  }
  refuseMoments(section, record);
  refuseMoments(section, record?.justification);
  return record;
}

function fingerprint(record) {
  const fields = Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1));
  return createHash('sha256').update(JSON.stringify(fields)).digest('hex').slice(0, 16);
}

/** Gives each record that has no id one from its content. Equal records are numbered. */
export function withIds(records) {
  const occurrences = new Map();
  return records.map((record) => {
    if (!isObject(record) || !isBlank(record.id)) return record;
    const content = fingerprint(record);
    occurrences.set(content, (occurrences.get(content) ?? 0) + 1);
    return { ...record, id: `${content}-${occurrences.get(content)}` };
  });
}

/** A connector's records as the API sends them. None is held back: the app would think it deleted. */
export function prepareRecords(section, records) {
  if (!Array.isArray(records)) throw new TypeError('A section is an array');
  return withIds(records.map((record) => withDatesAsText(section, record)));
}

/**
 * Counts, by field, the records that the app will leave out, and the optional values that it will
 * drop. It holds no value, so it can be logged.
 */
export function checkRecords(section, records) {
  const [leftOut, dropped] = [new Map(), new Map()];
  const count = (counts, field) => counts.set(field, (counts.get(field) ?? 0) + 1);
  for (const sent of records) {
    const { record, field } = readRecord(section, sent);
    if (field) count(leftOut, field);
    for (const name in record) {
      if (record[name] === null && !isBlank(sent[name])) count(dropped, name);
    }
  }
  const listed = (counts) => [...counts].map(([field, total]) => ({ field, count: total }));
  return { leftOut: listed(leftOut), dropped: listed(dropped) };
}

import { z } from 'zod/v3';
import { isCalendarDay } from '../utils/days.js';

const isFilled = (text) => text.trim() !== '';

/** SQLite would end a text at a NUL, and store half an emoji as bytes that are not UTF-8. */
const storable = (text) => text.replaceAll('\0', '').replace(/\p{Cs}/gu, '\ufffd');

/** Registers send marks and ids as numbers too. */
export const text = z.preprocess(
  (value) => (['string', 'number'].includes(typeof value) ? storable(`${value}`) : value),
  z.string(),
);
export const identifier = text.refine(isFilled);
export const trimmedText = identifier.transform((value) => value.trim());

/** Null where the field is missing or cannot be read: one odd field never drops its record. */
export const optional = (schema) => schema.nullable().default(null).catch(null);

export const optionalText = optional(identifier);

/** The items that can be read, of a list that may be missing. */
export const optionalList = (item) =>
  z
    .array(optional(item))
    .catch([])
    .transform((items) => items.filter(Boolean));

/** The day as written: a time or an offset after it never moves it. */
export const day = z
  .string()
  .trim()
  .regex(/^\d{4}-\d\d-\d\d(?:[T ].*)?$/)
  .transform((value) => value.slice(0, 10))
  .refine(isCalendarDay);

/** A number within `schema`, also as text with a decimal point or comma. */
export const numeric = (schema) =>
  z.preprocess(
    (value) =>
      typeof value === 'string' && isFilled(value) ? Number(value.replace(',', '.')) : value,
    schema,
  );

const looseSpelling = (value) => value.toLowerCase().replace(/[\s_-]/g, '');

/** One of `names`, whatever its case or spacing. */
export const oneOf = (names) => {
  const bySpelling = new Map(names.map((name) => [looseSpelling(name), name]));
  return z.preprocess(
    (value) => (typeof value === 'string' ? bySpelling.get(looseSpelling(value)) : value),
    z.enum(names),
  );
};

export const yesOrNo = z.union([
  z.boolean(),
  text.pipe(oneOf(['true', 'false', '1', '0'])).transform((word) => ['true', '1'].includes(word)),
]);

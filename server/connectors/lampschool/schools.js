import { z } from 'zod/v3';
import { SECTION_NAMES } from '../../../contract/sections.js';
import { credentialsSchema } from '../../../contract/signIn.js';

const EXAMPLE =
  '[{"code":"LICEO1","name":"Liceo Galilei","url":"https://registro.example.org/","suffix":""}]';
const LOOPBACK = /^(localhost|\[::1\]|127(\.\d+){3})$/;

function isSafeAddress(address) {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname, username, password } = new URL(address);
  if (username || password) return false;
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname));
}

// Strict, since a misspelt `withhold` would show families what the school hides.
const school = z.strictObject({
  code: credentialsSchema.shape.schoolCode,
  name: z.string().trim().min(1, "Give the school's name"),
  url: z
    .string()
    .trim()
    .refine(isSafeAddress, 'Give an https address, or http on loopback, with no password in it')
    .transform((address) => address.replace(/\/*$/, '/')),
  // It becomes part of a file's path on the school's server.
  suffix: z.string().regex(/^[\w-]*$/, 'Use letters, digits, "_" and "-", or "" for none'),
  notices: z.boolean().default(false),
  withhold: z.array(z.enum(SECTION_NAMES)).default([]),
});

const schools = z.array(school).min(1, 'List at least one school');

function refuse(problem) {
  throw new Error(`LAMPSCHOOL_SCHOOLS ${problem}. It is a JSON list such as ${EXAMPLE}`);
}

function parseJson(text) {
  if (!text?.trim()) refuse('is not set');
  try {
    return JSON.parse(text);
  } catch {
    return refuse('is not valid JSON');
  }
}

/** The configured schools by their code. An error's message says what to correct. */
export function readSchools(setting) {
  const { data, error } = schools.safeParse(parseJson(setting));
  if (error) {
    const [{ path, message }] = error.issues;
    const [position, field] = path;
    const place = path.length > 0 ? ` in school ${position + 1}${field ? `, "${field}"` : ''}` : '';
    refuse(`has a fault${place}: ${message}`);
  }
  const byCode = new Map();
  for (const entry of data) {
    if (byCode.has(entry.code)) refuse(`has the code ${entry.code} twice`);
    byCode.set(entry.code, entry);
  }
  return byCode;
}

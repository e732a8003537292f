import { extensionOf } from './fileNames.js';

/** A PDF may start anywhere in its first kilobyte. */
export const HEAD_BYTES = 1024;
const PDF = 'application/pdf';

const isWebPage = (head, type) =>
  type === 'text/html' || /^\s*<(!doctype html|html|head|body)/i.test(head);
const isJson = (head, type) => /[/+]json$/.test(type) || /^\s*\{\s*"/.test(head);
const isText = (head) => !/[^\P{Cc}\s]/u.test(head);
const PLAIN_TEXT_NAME = /^(txt|csv|tsv|md|rtf|xml|svg|ics|vcf|eml|tex)$/;

/**
 * The type of a file that starts with `head`, or null if it is not the document that its `name`
 * promises. A Wi-Fi portal's page and a server's error text both come with status 200.
 */
export function documentTypeOf(head, { name, declaredType }) {
  const extension = extensionOf(name);
  const type = declaredType ?? 'application/octet-stream';
  // An archive that starts with a PDF shows that mark too, but is no text before it.
  if (head.includes('%PDF-') && isText(head.slice(0, head.indexOf('%PDF-')))) return PDF;
  if (!head || extension === 'pdf' || type === PDF) return null;
  if (isWebPage(head, type)) return /^html?$/.test(extension) ? type : null;
  if (isJson(head, type)) return extension === 'json' ? type : null;
  return !isText(head) || PLAIN_TEXT_NAME.test(extension) ? type : null;
}

const EXTENSIONS = new Map([
  ['application/pdf', 'pdf'],
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['text/plain', 'txt'],
]);
// File systems allow 255 bytes, and a character takes up to four.
const MAX_STEM_LENGTH = 60;

export const extensionOf = (name) =>
  /\.([a-z][a-z\d]{1,4})$/i.exec(name)?.[1].toLowerCase() ?? null;

/** The type that a name promises, where it is one that a viewer shows without running anything. */
export const viewableType = (name) =>
  [...EXTENSIONS].find(([, extension]) => extension === extensionOf(name))?.[0] ?? null;

/** A name from the server as one harmless path segment that still reads like it. */
export function safeFileName(name, type) {
  const clean = name.replace(/[\p{Cc}\p{Cf}\p{Cs}/\\:*?"<>|%#[\]^{}`]/gu, '-').trim();
  // Not every dot starts an extension: "Avviso prof.Rossi" has none.
  const written =
    type === 'application/pdf' && extensionOf(clean) !== 'pdf' ? null : extensionOf(clean);
  const stem = (written ? clean.slice(0, -written.length - 1) : clean).replace(/^[-.\s]+/, '');
  const extension = written ?? EXTENSIONS.get(type);
  const shortStem = [...stem]
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/[.\s]+$/, '');
  return `${shortStem || 'file'}${extension ? `.${extension}` : ''}`;
}

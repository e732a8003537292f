/** Two versions of what the user wrote as one text, which has all of both and nothing twice. */
export function joinTexts(own, other) {
  if (other.includes(own.trim()) && !own.includes(other.trim())) return other;
  const added = other.split(/\n\s*\n/).filter((paragraph) => !own.includes(paragraph.trim()));
  return added.length ? [own.trimEnd(), ...added].join('\n\n') : own;
}

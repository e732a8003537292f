const ACRONYMS = new Set(
  'CLIL ICT IRC IT PCTO PE RE STA STEAM STEM TIC TPSEE TPSIT TTRG'.split(' '),
);

/** Also a Roman numeral, and a word of several letters with no vowel. */
const staysInCapitals = (word) =>
  ACRONYMS.has(word) ||
  /^(I{2,3}|IV|[B-DF-HJ-NP-TV-XZ]{2,}|[A-Z]\d+|([A-Z]\.){2,}[A-Z]?)$/.test(word);

/** A subject in capitals as an ordinary name. One with any small letter is as the school meant it. */
export function ordinaryName(subject) {
  if (subject !== subject.toUpperCase()) return subject;
  return subject
    .replace(/(\p{L}\.){2,}\p{L}?|[\p{L}\d]+/gu, (word) =>
      staysInCapitals(word) ? word : word.toLowerCase(),
    )
    .replace(/\p{L}/u, (letter) => letter.toUpperCase());
}

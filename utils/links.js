const WEB_LINK = /(?:https?:\/\/|(?<![\p{L}\d@./-])www\.)[\p{L}\d][^\s<>"“”«»]*/giu;

const count = (text, character) => text.split(character).length - 1;

/** Punctuation after a link belongs to the sentence, as does a bracket it did not open. */
function trimLink(link) {
  let end = link.length;
  let strayBrackets = count(link, ')') - count(link, '(');
  while (/[.,;:!?'’\]]/.test(link[end - 1]) || (link[end - 1] === ')' && strayBrackets-- > 0))
    end--;
  return link.slice(0, end);
}

/** The text as written, cut into parts. A web link has its address as `href`. */
export function splitByLinks(text) {
  const parts = [];
  let done = 0;
  for (const match of text.matchAll(WEB_LINK)) {
    const link = trimLink(match[0]);
    const href = /^www/i.test(link) ? `https://${link}` : link;
    parts.push({ text: text.slice(done, match.index) }, { text: link, href });
    done = match.index + link.length;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text);
}

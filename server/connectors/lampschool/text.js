import { compile } from 'html-to-text';

const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'table', format: 'dataTable', options: { uppercaseHeaderCells: false } },
    ...HEADINGS.map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

/** Text that the platform has already decoded. */
export const plain = (text) => `${text ?? ''}`.replace(/\r\n?/g, '\n').trim();

export const fromHtml = (html) => plain(convert(plain(html)));

/** Text as the platform stores it, with entities. Nothing in it is a tag, and its spacing stays. */
export const fromStored = (text) => fromHtml(`<pre>${plain(text).replaceAll('<', '&lt;')}</pre>`);

import { Failure } from '../Failure';
import { blobAt } from './files';

const OBJECT_URL_LIFE_MS = 60_000;

export async function shareText(message) {
  await navigator.clipboard.writeText(message).catch(() => {
    throw new Failure('clipboard');
  });
  return { isCopied: true };
}

/** An address for a stored file that lasts long enough to be opened or saved. */
export async function briefAddressOf(path, type) {
  const url = URL.createObjectURL(new Blob([await blobAt(path)], { type }));
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFE_MS);
  return url;
}

/** Saves the file among the browser's downloads, under its name. */
export async function shareFile({ path }) {
  const href = await briefAddressOf(path, 'application/octet-stream');
  Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
}

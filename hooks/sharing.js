import { showToast, showFailure } from '../context/toasts';
import { shareText } from '../data/device/sharing';

/** Shares text, or the promise of it, and tells the user what became of it. */
export async function shareList(text) {
  try {
    const { isCopied } = await shareText(await text);
    if (isCopied) showToast(({ COMMON }) => COMMON.copied);
  } catch (error) {
    showFailure(error);
  }
}

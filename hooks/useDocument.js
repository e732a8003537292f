import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useDiary } from '../context/diary';
import { useProfile } from '../context/profile';
import { showToast } from '../context/toasts';
import { shareFile } from '../data/device/sharing';
import { viewFile } from '../data/device/viewer';
import { transferKey } from '../data/documents/transfers';
import { failureCode } from '../data/Failure';
import { storedDocument } from '../data/reads/documents';
import { useRead } from './useRead';
import { useIsOffline, useStore } from './useStore';

/** A report card's document or an attachment: its state, and the ways to use it. */
export function useDocument(document) {
  const { documents } = useDiary();
  const { id } = useProfile();
  const stored = useRead(storedDocument, document);
  const transfer = useStore(documents.transfers.states, (all) => all[transferKey(id, document)]);
  const isOffline = useIsOffline();
  /** The last tap, while it is waiting or after it has failed. */
  const [tap, setTap] = useState(null);
  /** Only the last tap gets the file, and only if the user has stayed on this screen. */
  const waiting = useRef(null);
  useFocusEffect(useCallback(() => () => (waiting.current = null), []));

  async function handTo(recipient, getFile = documents.obtain) {
    const own = (waiting.current = { recipient, isWaiting: true });
    setTap(own);
    const outcome = await getFile(id, document)
      .then(async (file) => {
        if (waiting.current !== own) return;
        if (file.isOutdated) showToast(({ DOCUMENTS }) => DOCUMENTS.olderCopy);
        await recipient?.(file);
      })
      .catch((error) => ({ recipient, errorCode: failureCode(error) }));
    setTap((latest) => (latest === own ? outcome : latest));
  }

  // A download's own failure is in its state, where a later success clears it.
  const isOwnFailure = (code) =>
    code === 'offlineDocument'
      ? isOffline
      : ['noViewer', 'unexpected'].includes(code) || (code === 'missing' && !stored?.path);
  const progress = transfer && !transfer.errorCode ? transfer : null;
  return {
    isStored: Boolean(stored?.path),
    isOutdated: Boolean(stored?.isOutdated),
    isOversized: Boolean(stored?.oversizedVersion),
    isBusy: Boolean(progress || tap?.isWaiting),
    progress,
    errorCode: !progress && (isOwnFailure(tap?.errorCode) ? tap.errorCode : transfer?.errorCode),
    open: () => handTo(viewFile),
    share: () => handTo(shareFile),
    retry: () => handTo(tap?.recipient, transfer?.errorCode && documents.download),
    cancel: () => documents.transfers.cancel(id, document),
  };
}

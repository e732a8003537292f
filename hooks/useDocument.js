import { useState } from 'react';
import { DOCUMENTS } from '../constants/labels/messages';
import { useDiary } from '../context/diary';
import { useProfile } from '../context/profile';
import { showToast } from '../context/toasts';
import { shareFile } from '../data/device/sharing';
import { viewFile } from '../data/device/viewer';
import { transferKey } from '../data/documents/documents';
import { failureCode } from '../data/Failure';
import { storedDocument } from '../data/reads/documents';
import { useRead } from './useRead';
import { useStore } from './useStore';

/** A report card's document or an attachment: its state, and the ways to use it. */
export function useDocument(document) {
  const { documents } = useDiary();
  const { id } = useProfile();
  const stored = useRead(storedDocument, document);
  const transfer = useStore(documents.transfers, (all) => all[transferKey(id, document)]);
  const [failed, setFailed] = useState(null);

  async function handTo(recipient) {
    setFailed(null);
    try {
      const file = await documents.obtain(id, document);
      if (file.isOutdated) showToast(DOCUMENTS.olderCopy);
      await recipient(file);
    } catch (error) {
      setFailed({ errorCode: failureCode(error), recipient });
    }
  }

  return {
    isStored: Boolean(stored?.path) && !stored.oversizedVersion,
    isOversized: Boolean(stored?.oversizedVersion),
    progress: transfer && !transfer.errorCode ? transfer : null,
    errorCode: failed?.errorCode ?? transfer?.errorCode,
    open: () => handTo(viewFile),
    share: () => handTo(shareFile),
    retry: () => handTo(failed?.recipient ?? viewFile),
  };
}

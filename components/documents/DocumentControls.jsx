import { useWording } from '../../context/language';
import { useDocument } from '../../hooks/useDocument';
import { accessibleName } from '../../utils/phrases';
import { ThinBar } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Meta } from '../ui/Text';

function stateText({ DOCUMENTS }, { progress, isStored, isOutdated, isOversized }) {
  if (progress) return DOCUMENTS.progress(progress);
  if (isOutdated) return DOCUMENTS.outdated;
  if (isOversized) return DOCUMENTS.oversized;
  return isStored ? DOCUMENTS.stored : DOCUMENTS.notStored;
}

/** Opens or shares a report card's document or an attachment, and shows how its download goes. */
export function DocumentControls({ document, openTitle }) {
  const labels = useWording();
  const { COMMON, DOCUMENTS, FAILURES, STATUS } = labels;
  const file = useDocument(document);
  const { progress, errorCode } = file;
  const named = (title) => ({ title, label: accessibleName(title, document.name) });
  return (
    <>
      <Row wraps gap="sm">
        <Button
          variant="filled"
          icon="description"
          {...named(openTitle)}
          isBusy={file.isBusy}
          onPress={file.open}
        />
        <Button icon="share" {...named(COMMON.share)} onPress={file.share} />
        {progress && <Button variant="plain" {...named(DOCUMENTS.cancel)} onPress={file.cancel} />}
      </Row>
      {progress?.size > 0 && <ThinBar fraction={Math.min(1, progress.received / progress.size)} />}
      <Meta>{stateText(labels, file)}</Meta>
      {errorCode && (
        <Notice
          accent="bad"
          icon="error-outline"
          action={{ ...named(STATUS.retry), onPress: file.retry }}
        >
          {FAILURES[errorCode]}
        </Notice>
      )}
    </>
  );
}

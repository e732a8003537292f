import { Modal } from 'react-native';
import { WebView } from 'react-native-webview';
import { usePalette } from '../../context/appearance';
import { useWording } from '../../context/language';
import { showFailure } from '../../context/toasts';
import { shareFile } from '../../data/device/sharing';
import { previewedFile } from '../../data/device/viewer';
import { useStore } from '../../hooks/useStore';
import { Page } from '../shell/Page';
import { Toasts } from '../shell/Toasts';
import { GlyphButton } from '../ui/Button';

const close = () => previewedFile.set(null);

export function FilePreview() {
  const { COMMON } = useWording();
  const file = useStore(previewedFile);
  const { page } = usePalette();
  if (!file) return null;
  const share = () => shareFile(file).catch(showFailure);
  return (
    <Modal backdropColor={page} onRequestClose={close}>
      <Page
        title={file.name}
        onBack={close}
        actions={<GlyphButton icon="share" label={COMMON.share} onPress={share} />}
      >
        <WebView
          source={{ uri: file.uri }}
          originWhitelist={['file://*']}
          allowingReadAccessToURL={file.uri}
          javaScriptEnabled={false}
          incognito
        />
      </Page>
      {/* The app's own toasts lie under a modal. */}
      <Toasts />
    </Modal>
  );
}

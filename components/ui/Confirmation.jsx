import { useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { failureCode } from '../../data/Failure';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Button } from './Button';
import { Row } from './Layout';
import { Notice } from './Notice';
import { Heading, Text } from './Text';

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.section,
    paddingVertical: SPACE.section * 2,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    gap: SPACE.gutter,
    padding: SPACE.section,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.cardHigh,
  },
  words: { flexGrow: 0 },
  content: { gap: SPACE.gutter },
  actions: { justifyContent: 'flex-end' },
}));

/**
 * Asks before something that cannot be undone, and stays until `onConfirm` has done it or says why
 * it failed. `Alert` does nothing in a browser.
 */
export function Confirmation({
  title,
  message,
  confirmTitle,
  confirmVariant = 'danger',
  onConfirm,
  onClose,
  children,
}) {
  const { COMMON, FAILURES } = useWording();
  const styles = useStyles();
  const [{ isBusy, failure }, setProgress] = useState({});
  const cancel = () => isBusy || onClose();
  async function confirm() {
    if (isBusy) return;
    setProgress({ isBusy: true });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setProgress({ failure: failureCode(error) });
    }
  }
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={cancel}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.content}>
            <Heading variant="title">{title}</Heading>
            <Text tone="secondary">{message}</Text>
            {children}
          </ScrollView>
          {failure && (
            <Notice accent="bad" icon="error-outline">
              {FAILURES[failure]}
            </Notice>
          )}
          <Row wraps gap="sm" style={styles.actions}>
            <Button variant="plain" title={COMMON.cancel} disabled={isBusy} onPress={cancel} />
            <Button
              variant={confirmVariant}
              title={confirmTitle}
              isBusy={isBusy}
              onPress={confirm}
            />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

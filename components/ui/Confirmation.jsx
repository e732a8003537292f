import { Modal, ScrollView, View } from 'react-native';
import { COMMON } from '../../constants/labels/common';
import { themedStyles } from '../../context/appearance';
import { showFailure } from '../../context/toasts';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Button } from './Button';
import { Row } from './Layout';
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

/** Asks before something that cannot be undone. `Alert` does nothing in a browser. */
export function Confirmation({ title, message, confirmTitle, onConfirm, onClose, children }) {
  const styles = useStyles();
  const confirm = () => {
    onClose();
    Promise.resolve(onConfirm()).catch(showFailure);
  };
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.content}>
            <Heading variant="title">{title}</Heading>
            {children}
            <Text tone="secondary">{message}</Text>
          </ScrollView>
          <Row wraps gap="sm" style={styles.actions}>
            <Button variant="plain" title={COMMON.cancel} onPress={onClose} />
            <Button variant="danger" title={confirmTitle} onPress={confirm} />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../../theme/metrics';
import { SheetBody } from './SheetBody';

const useStyles = themedStyles((palette) => ({
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: palette.scrim },
  sheet: {
    flexGrow: 0,
    alignSelf: 'center',
    marginTop: 'auto',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '88%',
    paddingTop: SPACE.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.cardLow,
  },
}));

// In a browser the bottom sheet ignores Escape, and leaves the keyboard and screen readers on the
// page behind it. A modal does neither.
export function Sheet(props) {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onClose}>
      <View onClick={props.onClose} style={styles.scrim} />
      <ScrollView style={styles.sheet}>
        <SheetBody {...props} />
      </ScrollView>
    </Modal>
  );
}

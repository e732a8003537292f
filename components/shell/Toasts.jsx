import { useEffect } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { currentToast } from '../../context/toasts';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { useStore } from '../../hooks/useStore';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Text } from '../ui/Text';

const SHOWN_FOR_MS = 4500;
const ABOVE_TAB_BAR = 88;

const useStyles = themedStyles((palette) => ({
  // Touches pass through, so a toast never blocks the control under it.
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'none' },
  place: { alignItems: 'center', marginHorizontal: SPACE.gutter },
  toast: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    maxWidth: '100%',
    borderRadius: RADIUS.chip,
    backgroundColor: palette.text,
  },
}));

export function Toasts() {
  const labels = useWording();
  const styles = useStyles();
  const toast = useStore(currentToast);
  const marginBottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR;
  const message = toast?.messageIn(labels);
  useScreenReaderMessage(message);
  useEffect(() => {
    if (!toast) return undefined;

    const timer = setTimeout(() => currentToast.set(null), SHOWN_FOR_MS);
    return () => {
      clearTimeout(timer);
      if (currentToast.get() === toast) currentToast.set(null);
    };
  }, [toast]);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View role="status" style={[styles.place, { marginBottom }]}>
        {toast && (
          <Text tone="page" style={styles.toast}>
            {message}
          </Text>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

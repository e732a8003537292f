import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../theme/metrics';

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.section, padding: SPACE.section },
});

/** A screen without a header, whose content sits in the middle and scrolls if it must. */
export function Centred({ children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ marginTop: top, marginBottom: bottom }}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

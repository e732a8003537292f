import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../theme/metrics';
import { useInkFills } from '../ui/Accented';
import { Row } from '../ui/Layout';

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
  stripe: { height: 3, marginHorizontal: SPACE.gutter, borderRadius: 2 },
});

/** The top of a screen. The stripe has the student's `colour`, so a parent knows whose data it is. */
export function HeaderBar({ colour, children }) {
  const fills = useInkFills();
  return (
    <View style={{ paddingTop: useSafeAreaInsets().top }}>
      <Row gap="xs" style={styles.bar}>
        {children}
      </Row>
      {colour && <View testID="student-colour" style={[styles.stripe, fills[colour]]} />}
    </View>
  );
}

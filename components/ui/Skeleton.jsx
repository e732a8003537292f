import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Card } from './Card';
import { Column } from './Layout';

/** A read that answers sooner shows no skeleton, which would only flash. */
const SHOWN_AFTER_MS = 250;

const useStyles = themedStyles((palette) => ({
  rows: { gap: SPACE.md, paddingTop: SPACE.md },
  square: { width: 44, height: 44, borderRadius: RADIUS.chip, backgroundColor: palette.chosen },
  line: { height: 12, borderRadius: 6, backgroundColor: palette.chosen },
  title: { width: '70%' },
  meta: { width: '40%' },
}));

/** The outline of `rowCount` rows, in place of those that are slow to read. */
export function Skeleton({ rowCount = 5 }) {
  const { COMMON } = useWording();
  const styles = useStyles();
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setShown, SHOWN_AFTER_MS, true);
    return () => clearTimeout(timer);
  }, []);
  if (!isShown) return null;
  return (
    <View accessible role="progressbar" aria-label={COMMON.loading} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} row style={{ opacity: 1 - index / (rowCount + 1) }}>
          <View style={styles.square} />
          <Column fills gap="sm">
            <View style={[styles.line, styles.title]} />
            <View style={[styles.line, styles.meta]} />
          </Column>
        </Card>
      ))}
    </View>
  );
}

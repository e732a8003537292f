import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { RADIUS, SPACE } from '../../theme/metrics';
import { accessibleName } from '../../utils/phrases';
import { displayName } from '../../utils/profiles';
import { Pill, UnreadDot } from '../ui/Accented';
import { Row } from '../ui/Layout';
import { ChildLine } from './ChildLine';
import { recordLine } from './lines';

const useStyles = themedStyles((palette) => ({
  card: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.cardLow,
  },
  names: { paddingTop: SPACE.xs },
}));

/** A row of `feedOf`. A parent of one needs no name on it. */
export function FeedRow({ row: { child, item, children }, showsNames }) {
  const labels = useWording();
  const { COMMON } = labels;
  const styles = useStyles();
  return (
    <ChildLine
      child={child}
      line={recordLine(labels, item)}
      whose={accessibleName(...children.map(displayName), item.isNew && COMMON.unread)}
      isBold={item.isNew}
      trailing={item.isNew ? <UnreadDot /> : undefined}
      style={styles.card}
    >
      {showsNames && (
        <Row wraps gap="xs" style={styles.names}>
          {children.map((each) => (
            <Pill key={each.id} accent={each.colour}>
              {displayName(each)}
            </Pill>
          ))}
        </Row>
      )}
    </ChildLine>
  );
}

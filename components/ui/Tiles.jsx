import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { accessibleName } from '../../utils/phrases';
import { Pill } from './Accented';
import { Card } from './Card';
import { Row } from './Layout';
import { Meta, Text } from './Text';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  figure: { justifyContent: 'space-between', gap: SPACE.hair, padding: SPACE.md },
});

export function TileGrid(props) {
  return <View style={styles.grid} {...props} />;
}

/** Large text needs the whole width. */
export function Tile({ columns = 2, style, ...props }) {
  const flexBasis = hasLargeText() ? '100%' : `${Math.floor(80 / columns)}%`;
  return <Card style={[{ flexGrow: 1, flexBasis }, style]} {...props} />;
}

export function FigureTile({
  figure,
  title,
  detail,
  detailAccent = 'bad',
  tone = 'primary',
  ...props
}) {
  const label = accessibleName(`${title}: ${figure}`, detail);
  return (
    <Tile
      style={styles.figure}
      {...(props.onPress ? { label } : { role: 'group', accessible: true, 'aria-label': label })}
      {...props}
    >
      <Meta>{title}</Meta>
      <Row wraps gap="sm">
        <Text variant="title" tone={tone}>
          {figure}
        </Text>
        {detail && <Pill accent={detailAccent}>{detail}</Pill>}
      </Row>
    </Tile>
  );
}

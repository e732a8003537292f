import { StyleSheet, View } from 'react-native';
import { spoken } from '../../constants/labels/common';
import { SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { Card } from './Card';
import { Meta, Text } from './Text';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  figure: { gap: SPACE.hair, padding: SPACE.md },
});

export function TileGrid(props) {
  return <View style={styles.grid} {...props} />;
}

/** Large text needs the whole width. */
export function Tile({ columns = 2, style, ...props }) {
  const flexBasis = hasLargeText() ? '100%' : `${Math.floor(80 / columns)}%`;
  return <Card style={[{ flexGrow: 1, flexBasis }, style]} {...props} />;
}

export function FigureTile({ figure, title, detail, tone = 'primary', ...props }) {
  const label = spoken(`${title}: ${figure}`, detail);
  return (
    <Tile
      style={styles.figure}
      {...(props.onPress ? { label } : { role: 'group', accessible: true, 'aria-label': label })}
      {...props}
    >
      <Text variant="title" tone={tone}>
        {figure}
      </Text>
      <Meta>{title}</Meta>
      {detail && (
        <Text variant="label" tone="bad">
          {detail}
        </Text>
      )}
    </Tile>
  );
}

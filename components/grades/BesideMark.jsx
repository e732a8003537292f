import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { hasLargeText } from '../../theme/typography';
import { isShortMark } from '../../utils/marks';
import { IconSquare } from '../ui/Accented';
import { Column, Row } from '../ui/Layout';
import { MarkChip } from './MarkChip';

const SQUARE_WIDTH = 48;

const styles = StyleSheet.create({
  square: { paddingHorizontal: SPACE.hair },
  icon: { width: SQUARE_WIDTH, alignItems: 'center' },
  above: { alignSelf: 'flex-start' },
});

/** A mark's chip and its row's text. A mark in words goes above the text, which so stays in line. */
export function BesideMark({ mark: { valueText, value, subjectKey }, children }) {
  const chip = (size, style) => <MarkChip {...{ valueText, value, size, style }} />;
  if (hasLargeText()) {
    return (
      <Column gap="xs">
        {chip('large', styles.above)}
        {children}
      </Column>
    );
  }
  const isShort = isShortMark(valueText);
  return (
    <Row top>
      {isShort ? (
        chip('large', styles.square)
      ) : (
        <Column style={styles.icon}>
          <IconSquare {...subjectLook(subjectKey)} />
        </Column>
      )}
      <Column fills>
        {!isShort && chip('small', styles.above)}
        {children}
      </Column>
    </Row>
  );
}

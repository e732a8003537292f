import { StyleSheet } from 'react-native';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { RADIUS, SPACE } from '../../theme/metrics';
import { textScale } from '../../theme/typography';
import { useTintFills } from './Accented';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** With less room than this for the message, the action goes under it. */
const MESSAGE_WIDTH = 150;

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADIUS.chip,
    paddingLeft: SPACE.md,
    justifyContent: 'flex-end',
    rowGap: 0,
  },
  message: { flexGrow: 1, flexShrink: 1, padding: SPACE.sm, paddingLeft: 0 },
});

/** A banner line that the user should not miss, with at most one action. */
export function Notice({
  icon = 'info-outline',
  accent = 'neutral',
  action,
  isPinned,
  isNews,
  children,
}) {
  useScreenReaderMessage((isNews ?? accent === 'bad') && children);
  return (
    <Row wraps gap="xs" style={[styles.notice, useTintFills()[accent]]}>
      <Row
        gap="sm"
        style={[styles.message, { flexBasis: MESSAGE_WIDTH * (isPinned ? 1 : textScale()) }]}
      >
        <Icon name={icon} size="medium" tone={accent} />
        <Text
          fills
          variant={isPinned ? 'banner' : 'body'}
          role={accent === 'bad' ? 'alert' : undefined}
        >
          {children}
        </Text>
      </Row>
      {action && <Button variant="plain" isPinned={isPinned} {...action} />}
    </Row>
  );
}

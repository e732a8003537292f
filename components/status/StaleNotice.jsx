import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { useIsSyncing, useRefresh } from '../../hooks/useSyncStatus';
import { RADIUS, SPACE } from '../../theme/metrics';
import { textScale } from '../../theme/typography';
import { accessibleName } from '../../utils/phrases';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Meta, Text } from '../ui/Text';

/** With less room than this for the message, Retry goes under it. */
const MESSAGE_WIDTH = 150;

const useStyles = themedStyles(({ accents }) => ({
  notice: {
    justifyContent: 'flex-end',
    borderRadius: RADIUS.chip,
    backgroundColor: accents.bad.tint,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACE.md, paddingVertical: SPACE.xs },
}));

export function useRetryAction(section) {
  const { SECTION_TITLES, STATUS } = useWording();
  const label = section ? accessibleName(STATUS.retry, SECTION_TITLES[section]) : STATUS.retry;
  return { title: STATUS.retry, label, isBusy: useIsSyncing(section), onPress: useRefresh() };
}

/** A section's failed update, in one low row: the old records under it must stay in view. */
export function StaleNotice({ section, errorCode, errorField }) {
  const { STATUS } = useWording();
  const styles = useStyles();
  const [title, reason] = [STATUS.stale(section), STATUS.staleReason(errorCode, errorField)];
  useScreenReaderMessage(accessibleName(title, reason));
  return (
    <Row wraps gap="hair" style={styles.notice}>
      <View role="alert" style={[styles.message, { flexBasis: MESSAGE_WIDTH * textScale() }]}>
        <Text variant="strong">{title}</Text>
        <Meta tone="text">{reason}</Meta>
      </View>
      <Button variant="plain" {...useRetryAction(section)} />
    </Row>
  );
}

import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { openPage } from '../../hooks/navigation';
import { SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { metaLine } from '../../utils/phrases';
import { Pill } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Heading, Text } from '../ui/Text';
import { Avatar } from './Avatar';

/** A longer name is set smaller, so that it leaves the figures in view. */
const SHORT_NAME_LENGTH = 24;

const styles = StyleSheet.create({
  actions: { rowGap: 0, paddingTop: SPACE.xs },
  flush: { paddingHorizontal: 0 },
});

export function Identity() {
  const { PROFILES, ROLE_NAMES } = useWording();
  const profile = useProfile();
  const { studentName, className, schoolYear, schoolName, colour, account } = profile;
  const isStacked = hasLargeText();
  const Portrait = isStacked ? Column : Row;
  return (
    <Portrait gap="gutter">
      <Avatar profile={profile} size="large" />
      <Column fills={!isStacked}>
        <Heading variant={studentName.length > SHORT_NAME_LENGTH ? 'heading' : 'title'}>
          {studentName}
        </Heading>
        <Text tone="secondary">{metaLine(className, schoolYear, schoolName)}</Text>
        <Row wraps style={styles.actions}>
          <Pill accent={colour}>{PROFILES.view(ROLE_NAMES[account.role])}</Pill>
          <Button
            variant="plain"
            style={styles.flush}
            title={PROFILES.personalise}
            onPress={() => openPage(PATHS.personalise)}
          />
        </Row>
      </Column>
    </Portrait>
  );
}

import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { useOpenChild } from '../../hooks/useFamily';
import { SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { levelOf } from '../../utils/marks';
import { accessibleName, metaLine } from '../../utils/phrases';
import { displayName, isParentsView } from '../../utils/profiles';
import { Avatar } from '../profiles/Avatar';
import { useAgeText } from '../status/Banners';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Meta, Text } from '../ui/Text';

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  stacked: { gap: SPACE.xs },
  words: { gap: 0 },
  figures: { alignItems: 'flex-end', gap: 0 },
  figuresBelow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
});

function Trend({ change }) {
  const { GRADES } = useWording();
  const direction = Math.sign(change) + 1;
  const tone = ['bad', 'secondary', 'good'][direction];
  return (
    <Row gap="hair">
      <Icon
        name={['trending-down', 'trending-flat', 'trending-up'][direction]}
        size="small"
        tone={tone}
      />
      <Text variant="label" tone={tone}>
        {GRADES.trendFigure(change)}
      </Text>
    </Row>
  );
}

/** Who a card is about, with the overall average once the `overview` is read. Opens the profile. */
export function ChildHeading({ overview }) {
  const { ACCOUNTS, FAMILY, averageText } = useWording();
  const child = useProfile();
  const open = useOpenChild();
  const age = useAgeText();
  const isStacked = hasLargeText();
  const meta = metaLine(
    !isParentsView(child) && ACCOUNTS.kinds.student,
    child.className,
    child.schoolName,
  );
  const { average, trend } = overview ?? {};
  return (
    <Tap
      label={accessibleName(
        displayName(child),
        meta,
        age,
        overview && FAMILY.figures(average, trend),
      )}
      onPress={() => open(child, PATHS.profile)}
      style={isStacked ? styles.stacked : styles.heading}
    >
      {!isStacked && <Avatar profile={child} />}
      <Column fills={!isStacked} style={styles.words}>
        <Text variant="heading">{displayName(child)}</Text>
        <Meta numberOfLines={1}>{meta}</Meta>
        <Meta>{age}</Meta>
      </Column>
      {overview && (
        <Column style={isStacked ? styles.figuresBelow : styles.figures}>
          <Text variant="title" tone={levelOf(average)}>
            {averageText(average)}
          </Text>
          {trend && <Trend change={trend.change} />}
        </Column>
      )}
    </Tap>
  );
}

import { StyleSheet, useWindowDimensions } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { shownSection } from '../../context/shownSection';
import { openPage } from '../../hooks/navigation';
import { useStore } from '../../hooks/useStore';
import { useIsSyncing, useRefresh } from '../../hooks/useSyncStatus';
import { RADIUS, ROOMY_WIDTH, SPACE } from '../../theme/metrics';
import { accessibleName } from '../../utils/phrases';
import { displayName, isParentsView } from '../../utils/profiles';
import { FamilyButton } from '../family/FamilyButton';
import { Avatar } from '../profiles/Avatar';
import { Banners, useAgeText } from '../status/Banners';
import { useTintFills } from '../ui/Accented';
import { GlyphButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Meta, Text } from '../ui/Text';
import { HeaderBar } from './HeaderBar';

const styles = StyleSheet.create({
  student: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
  },
  name: { flexShrink: 1 },
  year: { justifyContent: 'center', maxWidth: 96 },
  yearPill: { borderRadius: RADIUS.chip, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
});

export function RefreshButton() {
  const { SHELL } = useWording();
  const refresh = useRefresh();
  return (
    <GlyphButton icon="refresh" label={SHELL.refresh} isBusy={useIsSyncing()} onPress={refresh} />
  );
}

function StudentButton({ section }) {
  const { SHELL } = useWording();
  const profile = useProfile();
  const name = displayName(profile);
  const age = useAgeText(section);
  // A parent's header has one more button, and the name matters more than the avatar.
  const isCrowded = useWindowDimensions().width < ROOMY_WIDTH && isParentsView(profile);
  return (
    <Tap
      label={accessibleName(SHELL.switchProfile, name, age)}
      onPress={() => openPage(PATHS.switcher)}
      style={styles.student}
    >
      {!isCrowded && <Avatar profile={profile} />}
      <Column fills>
        <Row gap="hair">
          <Text variant="tight" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Icon name="expand-more" size="medium" />
        </Row>
        <Meta variant="compact">{age || ' '}</Meta>
      </Column>
    </Tap>
  );
}

function YearButton() {
  const { PROFILES, SHELL } = useWording();
  const { schoolYear, isPast, colour } = useProfile();
  const accent = isPast ? 'gold' : colour;
  const fill = useTintFills()[accent];
  return (
    <Tap
      label={accessibleName(SHELL.schoolYear, schoolYear, isPast && PROFILES.past)}
      onPress={() => openPage(PATHS.years)}
      style={styles.year}
    >
      <Text variant="compactBold" tone={accent} numberOfLines={1} style={[styles.yearPill, fill]}>
        {schoolYear ?? PROFILES.noYear}
      </Text>
    </Tap>
  );
}

export function HomeHeader() {
  const section = useStore(shownSection);
  const profile = useProfile();
  return (
    <>
      <HeaderBar colour={profile.colour}>
        <StudentButton section={section} />
        <YearButton />
        {isParentsView(profile) && <FamilyButton />}
        <RefreshButton />
      </HeaderBar>
      <Banners section={section} />
    </>
  );
}

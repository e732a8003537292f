import { StyleSheet, useWindowDimensions } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { useShownSection } from '../../hooks/useShownSection';
import { useHousehold } from '../../hooks/useStore';
import { useNewsCounts } from '../../hooks/useSyncStatus';
import { SPACE } from '../../theme/metrics';
import { hasLargeText, textScale } from '../../theme/typography';
import { accessibleName } from '../../utils/phrases';
import { hasFamily } from '../../utils/profiles';
import { IconSquare, Pill } from '../ui/Accented';
import { Column, Row } from '../ui/Layout';
import { Scroll } from '../ui/List';
import { Meta, Text } from '../ui/Text';
import { Tile, TileGrid } from '../ui/Tiles';

/** What a tile needs for its longest word, at the usual text size. */
const TILE_WIDTH = 164;

const styles = StyleSheet.create({ tile: { paddingHorizontal: SPACE.md } });

const destinations = ({ ACCOUNTS, FAMILY, PROFILES, SECTION_TITLES, SETTINGS }) => [
  { name: 'profile', title: PROFILES.title, icon: 'person', accent: 'violet' },
  { name: 'family', title: FAMILY.title, icon: 'family-restroom', accent: 'pink' },
  { name: 'reportCards', title: SECTION_TITLES.reportCards, icon: 'description', accent: 'teal' },
  {
    name: 'communications',
    title: SECTION_TITLES.communications,
    icon: 'campaign',
    accent: 'blue',
  },
  { name: 'accounts', title: ACCOUNTS.manage, icon: 'manage-accounts', accent: 'orange' },
  { name: 'settings', title: SETTINGS.title, icon: 'settings', accent: 'slate' },
];

function MenuTile({ destination: { name, title, icon, accent }, unreadCount }) {
  const { COMMON, MORE } = useWording();
  const room = useWindowDimensions().width - 2 * SPACE.gutter - SPACE.md;
  const isRow = hasLargeText() || room < 2 * TILE_WIDTH * textScale();
  const unread = unreadCount > 0 && COMMON.unreadCount(unreadCount);
  const hint = MORE.hints[name];
  return (
    <Tile
      row={isRow}
      columns={isRow ? 1 : 2}
      label={accessibleName(title, unread, hint)}
      onPress={() => openPage(PATHS[name])}
      style={styles.tile}
    >
      <IconSquare icon={icon} accent={accent} />
      <Column fills={isRow}>
        <Text variant="tight">{title}</Text>
        {unread && (
          <Row>
            <Pill accent="bad">{unread}</Pill>
          </Row>
        )}
        <Meta>{hint}</Meta>
      </Column>
    </Tile>
  );
}

export function MoreScreen() {
  const labels = useWording();
  useShownSection(null);
  const unread = useNewsCounts();
  const showsFamily = useHousehold(({ profiles }) => hasFamily(profiles));
  return (
    <Scroll refreshes>
      <TileGrid>
        {destinations(labels)
          .filter(({ name }) => showsFamily || name !== 'family')
          .map((destination) => (
            <MenuTile
              key={destination.name}
              destination={destination}
              unreadCount={unread[destination.name]}
            />
          ))}
      </TileGrid>
    </Scroll>
  );
}

import { StyleSheet } from 'react-native';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { ProfileScope, useProfile } from '../../context/profile';
import { useYearFigures } from '../../hooks/useOverview';
import { useHousehold } from '../../hooks/useStore';
import { SPACE } from '../../theme/metrics';
import { textScale } from '../../theme/typography';
import { levelOf } from '../../utils/marks';
import { accessibleName, metaLine } from '../../utils/phrases';
import { yearsOf } from '../../utils/profiles';
import { IconSquare } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Heading, Meta, Text } from '../ui/Text';
import { Tile, TileGrid } from '../ui/Tiles';
import { Group } from './Group';

/** With less room than this for each, the figures go under one another. */
const FIGURE_WIDTH = 110;

const styles = StyleSheet.create({
  tile: { padding: SPACE.md, gap: SPACE.xs },
  figure: { flexGrow: 1, flexShrink: 1 },
});

/** The years of the student in scope, the current one first. */
export const useYears = () => yearsOf(useHousehold().profiles, useProfile());

const titleOf = ({ PROFILES }, { schoolYear, className }) =>
  metaLine(schoolYear ?? PROFILES.unnamedYear, className);

/** `useYearFigures` as pairs of a label and its text. */
function labelled(
  { ATTENDANCE_SUMMARY: SUMMARY, GRADES, OVERVIEW, averageText },
  { average, belowSixCount, percentAttended, daysAbsent },
) {
  return [
    [GRADES.overall, averageText(average)],
    [OVERVIEW.subjectsBelowSix, belowSixCount],
    [SUMMARY.attended, percentAttended === null ? null : SUMMARY.percent(percentAttended)],
    [SUMMARY.daysAbsent, daysAbsent],
  ].map(([label, figure]) => [label, `${figure ?? OVERVIEW.unknown}`]);
}

function Figures({ figures, style }) {
  const labels = useWording();
  return labelled(labels, figures).map(([label, figure], place) => (
    <Column key={label} accessible style={style}>
      <Meta>{label}</Meta>
      <Text variant="title" tone={place === 0 ? levelOf(figures.average) : 'text'}>
        {figure}
      </Text>
    </Column>
  ));
}

function YearTile({ isShown }) {
  const labels = useWording();
  const { PROFILES } = labels;
  const { household } = useDiary();
  const year = useProfile();
  const figures = useYearFigures();
  if (!figures) return null;
  const status = isShown ? PROFILES.active : year.isPast ? PROFILES.past : PROFILES.current;
  const figureTexts = labelled(labels, figures).map(([label, figure]) => `${label} ${figure}`);
  const label = accessibleName(titleOf(labels, year), status, ...figureTexts);
  const behaviour = isShown
    ? { role: 'group', accessible: true, 'aria-label': label }
    : { label, onPress: () => household.activate(year.id) };
  return (
    <Tile style={styles.tile} {...behaviour}>
      <Text variant="heading">{titleOf(labels, year)}</Text>
      <Text variant="label" tone={isShown ? year.colour : 'secondary'}>
        {status}
      </Text>
      <Figures figures={figures} />
    </Tile>
  );
}

/** The `years` side by side, oldest first. A tap opens one. */
export function YearTiles({ years }) {
  const { OVERVIEW } = useWording();
  const shown = useProfile();
  return (
    <Group title={OVERVIEW.years}>
      <TileGrid>
        {[...years].reverse().map((year) => (
          <ProfileScope key={year.id} value={year}>
            <YearTile isShown={year.id === shown.id} />
          </ProfileScope>
        ))}
      </TileGrid>
    </Group>
  );
}

function LastYearCard() {
  const labels = useWording();
  const { OVERVIEW } = labels;
  const { household } = useDiary();
  const year = useProfile();
  const figures = useYearFigures();
  if (!figures) return null;
  return (
    <Card role="group" aria-label={OVERVIEW.lastYear}>
      <Row>
        <IconSquare icon="history" accent="gold" />
        <Column fills>
          <Heading>{OVERVIEW.lastYear}</Heading>
          <Text tone="secondary">{titleOf(labels, year)}</Text>
        </Column>
      </Row>
      <Row wraps top>
        <Figures
          figures={figures}
          style={[styles.figure, { flexBasis: FIGURE_WIDTH * textScale() }]}
        />
      </Row>
      <Button
        variant="filled"
        title={OVERVIEW.openLastYear(year.schoolYear)}
        onPress={() => household.activate(year.id)}
      />
    </Card>
  );
}

/** For a current year that has no marks yet: the year before it, if this device has one. */
export function LastYear() {
  const { isPast } = useProfile();
  const last = useYears().find((year) => year.isPast);
  if (isPast || !last) return null;
  return (
    <ProfileScope value={last}>
      <LastYearCard />
    </ProfileScope>
  );
}

import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { themedStyles, usePalette } from '../../context/appearance';
import { useWording } from '../../context/language';
import { useIsPageUp } from '../../hooks/useIsPageUp';
import { useSetting } from '../../hooks/useStore';
import { COLUMN_WIDTH, SPACE } from '../../theme/metrics';
import { TYPEFACE } from '../../theme/typography';
import { runningAverages } from '../../utils/averages';
import { HIGHEST_MARK, levelOf, PASS_MARK } from '../../utils/marks';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Heading, Meta } from '../ui/Text';

const HEIGHT = 150;
/** More points than this would touch on a phone. */
const MOST_POINTS = 30;
const POINT_RADIUS = 5;

const useStyles = themedStyles((palette) => ({
  card: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.md, paddingBottom: 0, gap: 0 },
  headline: { paddingHorizontal: SPACE.md, rowGap: 0 },
  title: { flexGrow: 1 },
  swatch: { width: 16, height: 3, borderRadius: 2, backgroundColor: palette.primary },
  room: { height: HEIGHT },
}));

/** An even number under the lowest point, so that the axis has whole ticks and always shows 6. */
const axisStart = (values) => Math.min(4, Math.floor(Math.min(...values) / 2) * 2);

function Plot({ marks }) {
  const { GRADES, dayAndMonth, decimal } = useWording();
  const palette = usePalette();
  const screenWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const averages = runningAverages(marks, useSetting('averageMethod'));
  // The chart merges equal x values, so two marks of one day go by their place in the row.
  const points = marks
    .map(({ value }, place) => ({ place: `${place}`, value, average: averages[place] }))
    .slice(-MOST_POINTS);
  const values = points.map((point) => point.value);
  function drawPoint({ seriesKey, x, y, value }) {
    if (seriesKey !== 'value') return null;
    const { tint, ink } = palette.accents[levelOf(value)];
    return <Circle cx={x} cy={y} r={POINT_RADIUS} fill={tint} stroke={ink} strokeWidth={2} />;
  }
  return (
    <LineChart
      testID="trend-chart"
      accessibilityLabel={GRADES.trendName(values)}
      data={points}
      xKey="place"
      series={[
        { yKey: 'average', color: palette.primary, strokeWidth: 2.5, dot: false },
        { yKey: 'value', strokeOpacity: 0, dot: true },
      ]}
      renderDot={drawPoint}
      referenceLines={[{ y: PASS_MARK, color: palette.text, strokeDasharray: [4, 4] }]}
      legend={false}
      width={screenWidth - 2 * (SPACE.gutter + SPACE.xs)}
      height={HEIGHT}
      yDomain={[axisStart([...values, ...averages.filter(Number.isFinite)]), HIGHEST_MARK]}
      showHorizontalGridLines
      labelStrategy="skip"
      formatXLabel={(place) => dayAndMonth(marks[place].date)}
      formatYLabel={(value) => decimal(value)}
      theme={{
        background: palette.card,
        plotBackground: palette.card,
        grid: palette.hairline,
        axis: palette.hairline,
        text: palette.secondary,
        mutedText: palette.secondary,
        typography: { fontFamily: TYPEFACE.regular, axisLabelSize: 12 },
      }}
    />
  );
}

/** Marks as coloured points, their running average, and the line at 6. They come newest first. */
export const TrendChart = memo(function TrendChart({ marks }) {
  const { GRADES } = useWording();
  const styles = useStyles();
  // The plot is the dearest part of the page, so it follows once the rest is up.
  const isPageUp = useIsPageUp();
  const numeric = marks.filter((mark) => mark.value !== null).reverse();
  if (!numeric.length) return null;
  return (
    <Card style={styles.card}>
      <Row wraps gap="sm" style={styles.headline}>
        <Heading style={styles.title}>
          {numeric.length > MOST_POINTS ? GRADES.trendOfLatest(MOST_POINTS) : GRADES.trend}
        </Heading>
        <Row gap="sm">
          <View style={styles.swatch} />
          <Meta>{GRADES.runningAverage}</Meta>
        </Row>
      </Row>
      <View style={styles.room}>{isPageUp && <Plot marks={numeric} />}</View>
    </Card>
  );
});

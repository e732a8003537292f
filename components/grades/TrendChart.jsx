import { useWindowDimensions } from 'react-native';
import { dayAndMonth } from '../../constants/labels/dates';
import { GRADES } from '../../constants/labels/grades';
import { usePalette } from '../../context/appearance';
import { COLUMN_WIDTH, SPACE } from '../../theme/metrics';
import { TYPEFACE } from '../../theme/typography';
import { HIGHEST_MARK } from '../../utils/marks';
import { Card } from '../ui/Card';
import { Heading } from '../ui/Text';
import { LineChart } from './LineChart';

const HEIGHT = 170;
/** More dots than this would touch on a phone. */
const MOST_POINTS = 30;
const Y_DOMAIN = [0, HIGHEST_MARK];

/** `marks` come newest first. */
export function TrendChart({ marks, accent }) {
  const palette = usePalette();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 4 * SPACE.gutter;
  const numeric = marks.filter((mark) => mark.value !== null);
  // The chart merges equal x values, so two marks of one day go by their place in the row.
  const points = numeric
    .slice(0, MOST_POINTS)
    .reverse()
    .map(({ date, value }, index) => ({ place: `${index}`, date, value }));
  if (!points.length) return null;
  return (
    <Card>
      <Heading>
        {numeric.length > MOST_POINTS ? GRADES.trendOfLatest(MOST_POINTS) : GRADES.trend}
      </Heading>
      <LineChart
        testID="trend-chart"
        accessibilityLabel={GRADES.trendName(points.map((point) => point.value))}
        data={points}
        xKey="place"
        yKey="value"
        width={width}
        height={HEIGHT}
        yDomain={Y_DOMAIN}
        showDots
        showHorizontalGridLines
        labelStrategy="skip"
        formatXLabel={(place) => dayAndMonth(points[place].date)}
        theme={{
          background: palette.card,
          plotBackground: palette.card,
          grid: palette.hairline,
          axis: palette.hairline,
          text: palette.secondary,
          mutedText: palette.secondary,
          series: [palette.accents[accent].ink],
          typography: { fontFamily: TYPEFACE.regular },
        }}
      />
    </Card>
  );
}

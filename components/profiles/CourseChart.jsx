import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useWording } from '../../context/language';
import { useIsPageUp } from '../../hooks/useIsPageUp';
import { ON_SOLID, solidFill } from '../../theme/colors';
import { COLUMN_WIDTH, SPACE } from '../../theme/metrics';
import { TYPEFACE } from '../../theme/typography';
import { dayOf } from '../../utils/days';
import { evenlyPicked } from '../../utils/lists';
import { PASS_MARK } from '../../utils/marks';
import { overallCourse } from '../../utils/overall';

const HEIGHT = 132;
const MOST_POINTS = 40;
const MOST_SPOKEN = 5;
const BLEED = SPACE.md;

const styles = StyleSheet.create({ room: { height: HEIGHT, marginHorizontal: -BLEED } });

function Plot({ marks, method, accent }) {
  const { OVERVIEW, dayAndMonth, decimal } = useWording();
  const screenWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const course = overallCourse(marks, method, MOST_POINTS);
  const averages = [PASS_MARK, ...course.map((point) => point.average)];
  const lowest = Math.floor(Math.min(...averages));
  const veil = `${ON_SOLID}30`;
  return (
    <LineChart
      accessibilityLabel={OVERVIEW.courseName(evenlyPicked(course, MOST_SPOKEN))}
      data={course.map(({ date, average }) => ({ day: parseISO(date), average }))}
      xKey="day"
      series={[{ yKey: 'average', color: ON_SOLID, strokeWidth: 2.5, dot: false }]}
      curve="monotone"
      referenceLines={[{ y: PASS_MARK, color: ON_SOLID, strokeDasharray: [4, 4] }]}
      legend={false}
      width={screenWidth - 4 * SPACE.gutter + 2 * BLEED}
      height={HEIGHT}
      yDomain={[lowest, Math.max(lowest + 2, Math.ceil(Math.max(...averages)))]}
      showHorizontalGridLines
      labelStrategy="skip"
      formatXLabel={(day) => dayAndMonth(dayOf(day))}
      formatYLabel={(value) => decimal(value)}
      theme={{
        background: solidFill(accent),
        plotBackground: solidFill(accent),
        grid: veil,
        axis: veil,
        text: ON_SOLID,
        mutedText: ON_SOLID,
        typography: { fontFamily: TYPEFACE.regular, axisLabelSize: 12 },
      }}
    />
  );
}

/** How the overall average moved through the year, drawn on a `SummaryCard` of that `accent`. */
export const CourseChart = memo(function CourseChart(props) {
  // The plot is the dearest part of the page, so it follows once the rest is up.
  const isPageUp = useIsPageUp();
  return <View style={styles.room}>{isPageUp && <Plot {...props} />}</View>;
});

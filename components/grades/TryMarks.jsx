import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../context/language';
import { useTermLabels } from '../../hooks/useGrades';
import { roundedAverageOf } from '../../utils/averages';
import { quarterText } from '../../utils/marks';
import { marksOfPeriod } from '../../utils/subjects';
import { QUARTERS } from '../../utils/targets';
import { Button, GlyphButton } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Meta, Text } from '../ui/Text';
import { MarkChip } from './MarkChip';
import { Stepper } from './Stepper';

/** One tap each. A tried mark's own stepper reaches the quarters between, and the marks below. */
const USUAL_MARKS = [3, 4, 5, 6, 7, 8, 9, 10];

const styles = StyleSheet.create({ key: { flexGrow: 1, flexBasis: '20%', paddingHorizontal: 0 } });

/** Tried marks live in this component's state alone, so no real figure can take them in. */
export function TryMarks({ marks, periods, method, weight }) {
  const TERMS = useTermLabels();
  const { NEEDS } = useWording();
  const [values, setValues] = useState([]);
  const tried = values.map((value) => ({ value, weight }));
  const change = (place, next) =>
    setValues(values.map((value, at) => (at === place ? next : value)));
  const remove = (place) => setValues(values.filter((_, at) => at !== place));
  return (
    <Column gap="sm">
      <Column>
        <Text variant="strong">{NEEDS.tryTitle}</Text>
        <Meta>{NEEDS.tryHint}</Meta>
      </Column>
      <Row wraps gap="sm">
        {USUAL_MARKS.map((value) => (
          <Button
            key={value}
            title={quarterText(value)}
            label={NEEDS.tryMark(value)}
            onPress={() => setValues([...values, value])}
            style={styles.key}
          />
        ))}
      </Row>
      {values.map((value, place) => (
        <Stepper
          key={place}
          words={NEEDS.tried(place + 1)}
          choices={QUARTERS}
          value={value}
          format={quarterText}
          onChange={(next) => change(place, next)}
        >
          <GlyphButton
            icon="close"
            label={NEEDS.removeTried(place + 1)}
            onPress={() => remove(place)}
          />
        </Stepper>
      ))}
      {tried.length > 0 &&
        periods.map((period) => (
          <Row key={period} accessible>
            <Text fills>{TERMS.wouldBe(period)}</Text>
            <MarkChip
              size="large"
              value={roundedAverageOf([...marksOfPeriod(marks, period), ...tried], method)}
            />
          </Row>
        ))}
    </Column>
  );
}

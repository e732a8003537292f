import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../context/language';
import { useTermLabels } from '../../hooks/useGrades';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { useSetting } from '../../hooks/useStore';
import { useTarget } from '../../hooks/useTarget';
import { SPACE } from '../../theme/metrics';
import { quarterText } from '../../utils/marks';
import { accessibleName, metaLine } from '../../utils/phrases';
import { marksOfPeriod } from '../../utils/subjects';
import {
  MOST_MARKS_AHEAD,
  periodsToAnswer,
  TARGETS,
  weightChoices,
  whatIsNeeded,
} from '../../utils/targets';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Heading, Text } from '../ui/Text';
import { Stepper } from './Stepper';
import { TryMarks } from './TryMarks';

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, gap: SPACE.sm },
  headline: { justifyContent: 'space-between' },
});

function answerText({ NEEDS }, { average, isReached, count, value }) {
  if (count === null) return NEEDS.outOfReach(MOST_MARKS_AHEAD);
  if (average === null) return NEEDS.first(value);
  if (isReached) return value === 0 ? NEEDS.safeWithAny : NEEDS.safe(value);
  return count === 1 ? NEEDS.one(value) : NEEDS.several(count, value);
}

function Answer({ marks, period, method, goal, isBeingChanged }) {
  const TERMS = useTermLabels();
  const labels = useWording();
  const { NEEDS } = labels;
  const need = whatIsNeeded(marksOfPeriod(marks, period), method, goal);
  const answer = answerText(labels, need);
  const purpose = metaLine(
    (need.isReached ? TERMS.toKeep : TERMS.toReach)(goal.target, period),
    need.average !== null && NEEDS.now(need.average),
    method === 'weighted' && goal.nextWeight !== 1 && NEEDS.withWeight(goal.nextWeight),
  );
  useScreenReaderMessage(isBeingChanged && accessibleName(answer, purpose));
  return (
    <Column accessible>
      <Text variant="heading" tone="primary">
        {answer}
      </Text>
      <Text tone="secondary">{purpose}</Text>
    </Column>
  );
}

/** The next mark that reaches or keeps the subject's target. `marks` are the whole year's. */
export function WhatINeed({ subjectKey, marks, period }) {
  const { NEEDS, decimal } = useWording();
  const method = useSetting('averageMethod');
  const [goal, changeGoal] = useTarget(subjectKey);
  const [isOpen, setOpen] = useState(false);
  if (!goal) return null;
  const periods = periodsToAnswer(marks, period, method);
  return (
    <Card style={styles.card}>
      <Row wraps gap="xs" style={styles.headline}>
        <Heading>{NEEDS.title}</Heading>
        <Button
          variant="plain"
          isPinned
          icon={isOpen ? 'expand-less' : 'tune'}
          title={NEEDS.adjust}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </Row>
      {periods.map((each) => (
        <Answer
          key={each}
          marks={marks}
          period={each}
          method={method}
          goal={goal}
          isBeingChanged={isOpen}
        />
      ))}
      {isOpen && (
        <>
          <Column>
            <Stepper
              words={NEEDS.target}
              choices={TARGETS}
              value={goal.target}
              format={quarterText}
              onChange={(target) => changeGoal({ target })}
            />
            {method === 'weighted' && (
              <Stepper
                words={NEEDS.weight}
                choices={weightChoices(marks, goal.nextWeight)}
                value={goal.nextWeight}
                format={decimal}
                onChange={(nextWeight) => changeGoal({ nextWeight })}
              />
            )}
          </Column>
          <TryMarks marks={marks} periods={periods} method={method} weight={goal.nextWeight} />
        </>
      )}
    </Card>
  );
}

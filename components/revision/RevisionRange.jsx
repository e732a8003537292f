import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../context/language';
import { useToday } from '../../hooks/useToday';
import { shiftDay } from '../../utils/days';
import { groupBy } from '../../utils/lists';
import { metaLine } from '../../utils/phrases';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Choices';
import { DayField } from '../ui/DayField';
import { Column, Row } from '../ui/Layout';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';

const DEFAULT_SPAN_DAYS = 30;

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 } });

/** A choice for each day with marks, and for the remembered day even if its mark is gone. */
function markOptions({ GRADES, REVISION, shortDay }, marks, chosenDay) {
  const byDay = groupBy(marks, (mark) => mark.date);
  if (!byDay.has(chosenDay)) byDay.set(chosenDay, []);
  const describe = (mark) => REVISION.markOption(mark.valueText, GRADES.kinds[mark.kind]);
  return [...byDay].map(([day, own]) => [day, metaLine(shortDay(day), ...own.map(describe))]);
}

function RangeChoices({ revision, range, onChange }) {
  const labels = useWording();
  const { REVISION } = labels;
  const { marks } = revision;
  const today = useToday();
  const startingRanges = [
    { kind: 'lastTest' },
    { kind: 'lastMark' },
    marks.length > 0 && { kind: 'mark', from: (marks[1] ?? marks[0]).date },
    { kind: 'dates', from: revision.from ?? shiftDay(today, -DEFAULT_SPAN_DAYS), to: today },
  ].filter(Boolean);
  return (
    <>
      <Column role="radiogroup" aria-label={REVISION.range} gap="xs">
        {startingRanges.map((start) => (
          <Chip
            key={start.kind}
            title={REVISION.kinds[start.kind]}
            isChosen={start.kind === range.kind}
            onPress={() => start.kind !== range.kind && onChange(start)}
          />
        ))}
      </Column>
      {range.kind === 'mark' && (
        <Select
          label={REVISION.mark}
          options={markOptions(labels, marks, range.from)}
          value={range.from}
          onChange={(from) => onChange({ ...range, from })}
        />
      )}
      {range.kind === 'dates' &&
        ['from', 'to'].map((end) => (
          <DayField
            key={end}
            label={REVISION[end]}
            value={range[end]}
            onChange={(day) => onChange({ ...range, [end]: day })}
          />
        ))}
    </>
  );
}

/** Says what the list covers. The choices stay folded away, since the first is mostly right. */
export function RevisionRange({ revision, remember }) {
  const { COMMON, REVISION } = useWording();
  const [isOpen, setOpen] = useState(false);
  // The stored range lags a write behind, and a second change must build on the first.
  const [range, setRange] = useState(revision.range);
  const onChange = (next) => {
    setRange(next);
    remember(next);
  };
  return (
    <>
      <Row wraps gap="sm">
        <View style={styles.words}>
          <Text variant="strong">{REVISION.kinds[revision.range.kind]}</Text>
          <Text tone="secondary">{REVISION.span(revision)}</Text>
        </View>
        <Button
          title={isOpen ? COMMON.done : REVISION.change}
          label={isOpen ? COMMON.done : REVISION.changeName}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </Row>
      {isOpen && <RangeChoices revision={revision} range={range} onChange={onChange} />}
    </>
  );
}

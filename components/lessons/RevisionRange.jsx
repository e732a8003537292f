import { useState } from 'react';
import { metaLine } from '../../constants/labels/common';
import { shortDay } from '../../constants/labels/dates';
import { GRADES } from '../../constants/labels/grades';
import { REVISION } from '../../constants/labels/revision';
import { useToday } from '../../hooks/useToday';
import { shiftDay } from '../../utils/days';
import { groupBy } from '../../utils/lists';
import { Segments } from '../ui/Choices';
import { DayField } from '../ui/DayField';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';

const DEFAULT_SPAN_DAYS = 30;

/** A choice for each day with marks, and for the remembered day even if its mark is gone. */
function markOptions(marks, chosenDay) {
  const byDay = groupBy(marks, (mark) => mark.date);
  if (!byDay.has(chosenDay)) byDay.set(chosenDay, []);
  const describe = (mark) => `${mark.valueText} (${GRADES.kinds[mark.kind]})`;
  return [...byDay].map(([day, own]) => [
    day,
    metaLine(shortDay(day), own.map(describe).join(', ')),
  ]);
}

export function RevisionRange({ revision, remember }) {
  const { marks } = revision;
  // The stored range lags a write behind, and a second change must build on the first.
  const [range, setRange] = useState(revision.range);
  const onChange = (next) => {
    setRange(next);
    remember(next);
  };
  const today = useToday();
  const { lastMark, mark, dates } = REVISION.kinds;
  const startingRanges = {
    lastMark: {},
    mark: { from: (marks[1] ?? marks[0])?.date },
    dates: { from: revision.from ?? shiftDay(today, -DEFAULT_SPAN_DAYS), to: today },
  };
  return (
    <>
      <Segments
        label={REVISION.range}
        options={marks.length ? { lastMark, mark, dates } : { lastMark, dates }}
        value={range.kind}
        onChange={(kind) => kind !== range.kind && onChange({ kind, ...startingRanges[kind] })}
      />
      {range.kind === 'mark' && (
        <Select
          label={REVISION.mark}
          options={markOptions(marks, range.from)}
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
      <Text tone="secondary">{REVISION.span(revision)}</Text>
    </>
  );
}

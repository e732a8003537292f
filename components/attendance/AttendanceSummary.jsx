import { useWording } from '../../context/language';
import { SummaryCard, SummaryText } from '../ui/SummaryCard';

/** Leads with the share attended or, where no lessons are known, with the days absent. */
export function AttendanceSummary({ totals, share }) {
  const { ATTENDANCE_SUMMARY: SUMMARY } = useWording();
  const lead = share
    ? {
        title: SUMMARY.attended,
        figure: SUMMARY.percent(share.percent),
        caption: SUMMARY.shareOf(share),
      }
    : { title: SUMMARY.daysAbsent, figure: totals.daysAbsent };
  const notes = [
    SUMMARY.otherTotals(totals),
    share?.uncounted && SUMMARY.uncounted(share.uncounted),
  ];
  return (
    <SummaryCard
      {...lead}
      figures={[
        share && { figure: totals.daysAbsent, label: SUMMARY.daysAbsent },
        { figure: totals.lateEntries, label: SUMMARY.lateEntries },
        { figure: totals.toJustify, label: SUMMARY.toJustify },
      ]}
    >
      {notes.some(Boolean) && (
        <SummaryText variant="meta" centred>
          {notes.filter(Boolean).join('\n')}
        </SummaryText>
      )}
    </SummaryCard>
  );
}

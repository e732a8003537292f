import { ATTENDANCE_SUMMARY as SUMMARY } from '../../constants/labels/attendance';
import { SummaryCard } from '../ui/SummaryCard';
import { Meta } from '../ui/Text';

/** Leads with the share attended or, where no lessons are known, with the days absent. */
export function AttendanceSummary({ totals, share }) {
  const lead = share
    ? {
        title: SUMMARY.attended,
        figure: SUMMARY.percent(share.percent),
        caption: SUMMARY.shareOf(share),
      }
    : { title: SUMMARY.daysAbsent, figure: totals.daysAbsent };
  return (
    <>
      <SummaryCard
        {...lead}
        figures={[
          share && { figure: totals.daysAbsent, label: SUMMARY.daysAbsent },
          { figure: totals.lateEntries, label: SUMMARY.lateEntries },
          { figure: totals.toJustify, label: SUMMARY.toJustify },
        ]}
      />
      <Meta centred>
        {[SUMMARY.otherTotals(totals), share?.uncounted && SUMMARY.uncounted(share.uncounted)]
          .filter(Boolean)
          .join('\n')}
      </Meta>
    </>
  );
}

import { attendanceTotals } from '../../utils/attendance';

export const selectEvents = (sql, profileId) =>
  sql.all(
    `SELECT key, date, type, hours, justified, justifiedOn, reason, justifiedBy FROM attendance
     WHERE profileId = $profileId ORDER BY date DESC, key DESC`,
    { profileId },
  );

export const attendanceRecord = {
  tables: ['attendance'],
  async load(sql, profileId) {
    const events = await selectEvents(sql, profileId);
    return { events, totals: attendanceTotals(events) };
  },
};

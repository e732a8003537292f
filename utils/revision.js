/**
 * The first and last day to revise, null where open. A range is `{ kind: 'lastMark' }`,
 * `{ kind: 'mark', from }` or `{ kind: 'dates', from, to }`; `marks` come newest first.
 * A mark's own day is in: that lesson may have gone on to something new.
 */
export function revisionDays({ kind, from, to }, marks) {
  if (kind === 'lastMark') return { from: marks[0]?.date ?? null, to: null };
  if (kind === 'mark') return { from, to: null };
  return from <= to ? { from, to } : { from: to, to: from };
}

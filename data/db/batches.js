// Enough for a year in one statement, and few enough to pack without holding up a frame.
const ROWS_PER_STATEMENT = 2000;

/** The `columns` of each item of `$items`, for a statement that reads `json_each($items) AS item`. */
export const itemValues = (columns) => columns.map((_, index) => `item.value ->> ${index}`);

/** Runs such a statement over all `items`, and gives the number of rows changed. */
export async function runInBatches(sql, source, { columns, items, ...parameters }) {
  let changes = 0;
  for (let at = 0; at < items.length; at += ROWS_PER_STATEMENT) {
    const batch = items.slice(at, at + ROWS_PER_STATEMENT);
    const values = batch.map((item) => columns.map((column) => item[column]));
    changes += await sql.run(source, { ...parameters, items: values });
  }
  return changes;
}

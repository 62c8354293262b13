/** Unwraps the result of a statement that always yields one row, such as `INSERT ... RETURNING` or an aggregate. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`rowCount is ${rows.length}, expected 1`);
  return row;
}

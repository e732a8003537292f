const FIELDS = ['name', 'photoPath'];

/** Sets the parent's `name` or `photoPath`. There is one parent to a device. */
export async function personaliseParent(sql, change) {
  const columns = FIELDS.filter((column) => column in change);
  await sql.run(
    `INSERT INTO parent (id, ${columns}) VALUES (1, ${columns.map((column) => `$${column}`)})
     ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`)}`,
    change,
  );
  // Every read belongs to a profile.
  for (const id of await sql.column('SELECT id FROM profiles')) sql.changed(id, 'parent');
}

/** A Map from each key to its items, both in first-seen order. Hermes has no `Map.groupBy`. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The different values that are not empty, in first-seen order. */
export const distinct = (values) => [...new Set(values)].filter(Boolean);

export const range = (first, last) =>
  Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

/** A comparator on the values that `pickers` give, the first deciding first. */
export const ascending =
  (...pickers) =>
  (a, b) => {
    for (const pick of pickers) {
      const [left, right] = [pick(a), pick(b)];
      if (left !== right) return left < right ? -1 : 1;
    }
    return 0;
  };

export const descending = (...pickers) => {
  const compare = ascending(...pickers);
  return (a, b) => compare(b, a);
};

/** Cuts a list into runs, in which each item `continues` the one before it. */
export function runsOf(items, continues) {
  const runs = [];
  items.forEach((item, index) => {
    if (index > 0 && continues(items[index - 1], item)) runs.at(-1).push(item);
    else runs.push([item]);
  });
  return runs;
}

/** At most `count` of the items, evenly spread, with the first and the last among them. */
export const evenlyPicked = (items, count) =>
  items.length <= count
    ? items
    : range(0, count - 1).map(
        (step) => items[Math.round((step * (items.length - 1)) / (count - 1))],
      );

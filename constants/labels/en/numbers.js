/** A number with exactly `places` decimals or, without them, as many as it needs. */
export const decimal = (value, places) =>
  places === undefined ? `${Number(value.toFixed(9))}` : value.toFixed(places);

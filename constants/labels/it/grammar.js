export const plural = (count, one, many) => (count === 1 ? one : many);

export const counted = (count, one, many) => `${count} ${plural(count, one, many)}`;

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** A written date inside a sentence, where days and months take no capital. */
export const inText = (date) => date.toLowerCase();

/** "dal 7 nov", but "dall’8 nov". */
export const dal = (date) => (/^(1|8|11) /.test(date) ? `dall’${date}` : `dal ${date}`);

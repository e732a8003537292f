/** Parts of one line of small print. Missing parts leave no gap. */
export const metaLine = (...parts) => parts.filter(Boolean).join(' · ');

/** Parts of a control's name, for screen readers. */
export const accessibleName = (...parts) => parts.filter(Boolean).join(', ');

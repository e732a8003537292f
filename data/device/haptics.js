import { selectionAsync } from 'expo-haptics';

/** A device without a motor rejects, which is nothing to report. */
export const tapFeedback = () => selectionAsync().catch(() => {});

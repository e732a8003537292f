export function tapFeedback() {}

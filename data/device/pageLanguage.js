export function declareLanguage() {}

// Only a web page has a language of its own, from which a screen reader takes its voice.
export function declareLanguage(language) {
  document.documentElement.lang = language;
}

export function deviceLanguageTags(): readonly string[] {
  return navigator.languages;
}

export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}

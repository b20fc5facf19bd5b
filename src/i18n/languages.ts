export const LANGUAGES = ['en', 'te', 'ur'] as const;
export type Language = (typeof LANGUAGES)[number];

export const STATION_SCRIPTS = ['en', 'te', 'hi'] as const;
export type StationScript = (typeof STATION_SCRIPTS)[number];

/** Returns the app language for a BCP 47 `locale`, or English when the app lacks that language. */
export function getLanguageForLocale(locale: string): Language {
  const [languageCode] = locale.toLowerCase().split(/[-_]/);
  return LANGUAGES.find(language => language === languageCode) ?? 'en';
}

export function isRightToLeftLanguage(language: string): boolean {
  return language === 'ur';
}

import { createInstance, type i18n as I18n } from 'i18next';
import { getMessages } from './getMessages';
import { isRightToLeftLanguage, LANGUAGES, type Language } from './languages';
import { getScript } from './scripts';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();

  /** Keeps a name or number in its own order inside a sentence of the other direction. */
  function isolateDirection(value: string): string {
    const canMixDirections = isRightToLeftLanguage(i18n.language) || getScript(value) === 'arabic';
    return canMixDirections ? FIRST_STRONG_ISOLATE + value + POP_DIRECTIONAL_ISOLATE : value;
  }

  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map(code => [code, { translation: getMessages(code) }]),
    ),
    interpolation: { escape: isolateDirection },
  });
  return i18n;
}

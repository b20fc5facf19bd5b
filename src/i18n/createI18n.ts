import { createInstance, type i18n as I18n } from 'i18next';
import { getMessages } from './getMessages';
import { isRightToLeftLanguage, LANGUAGES, type Language } from './languages';
import { getScript } from './scripts';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();

  /** Keeps a name or number in its own order inside a sentence of the other direction. */
  function isolateValue(value: string): string {
    const canMixDirections = isRightToLeftLanguage(i18n.language) || getScript(value) === 'arabic';
    return canMixDirections ? FIRST_STRONG_ISOLATE + value + POP_DIRECTIONAL_ISOLATE : value;
  }

  /** A platform takes a paragraph's direction from its first letter, which may be in a value. */
  function markDirection(message: string): string {
    const mark = isRightToLeftLanguage(i18n.language) ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
    return message.includes(FIRST_STRONG_ISOLATE) ? mark + message : message;
  }

  void i18n.use({ type: 'postProcessor', name: 'markDirection', process: markDirection }).init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map(code => [code, { translation: getMessages(code) }]),
    ),
    interpolation: { escape: isolateValue },
    postProcess: 'markDirection',
  });
  return i18n;
}

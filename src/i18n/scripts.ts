import type { Script } from '../theme/typography';

const SCRIPT_PATTERNS: [Script, RegExp][] = [
  ['arabic', /[\u0600-\u06ff]/],
  ['telugu', /[\u0c00-\u0c7f]/],
  ['devanagari', /[\u0900-\u097f]/],
];

export interface ScriptRun {
  script: Script;
  text: string;
}

/** Returns the tallest script in `text`. Digits and punctuation count as Latin. */
export function getScript(text: string): Script {
  return SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'latin';
}

/** Splits `text` between words only, because a font change inside a word breaks its shaping. */
export function splitScriptRuns(text: string): ScriptRun[] {
  const runs: ScriptRun[] = [];
  for (const word of text.match(/\S+\s*|\s+/g) ?? []) {
    const script = getScript(word);
    const lastRun = runs.at(-1);
    if (lastRun?.script === script) {
      lastRun.text += word;
    } else {
      runs.push({ script, text: word });
    }
  }
  return runs;
}

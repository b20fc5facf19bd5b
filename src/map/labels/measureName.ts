import { getScript } from '../../i18n/scripts';
import { getLineHeight } from '../../theme/typography';
import type { ScreenSize } from '../types';

/** Labels ignore the system's font scale, as they do in the platforms' own maps. */
export const LABEL_FONT_SIZE = 12;

const MAX_LATIN_LINE_WIDTH = 116;
/** Telugu and Devanagari lines are taller, and their estimates looser, so they wrap later. */
const MAX_LOCAL_LINE_WIDTH = 150;

/** Generous advances of the bundled fonts' characters, in em. The first match wins. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[\u200c\u200d]/, 0],
  [/[ .,'ijlI]/, 0.28],
  [/[-()frt1]/, 0.42],
  [/[mwMW]/, 0.96],
  [/[A-Z]/, 0.71],
  [/[\u0900-\u0902\u093c\u0941-\u0948\u094d]/, 0],
  [/[\u093e-\u0940\u0949-\u094c]/, 0.29],
  [/[\u0900-\u097f]/, 0.77],
  [/[\u0c3f\u0c40\u0c46-\u0c48]/, 0.08],
  [/\u0c4d/, 0],
  [/[\u0c42\u0c44]/, 0.72],
  [/[\u0c3e-\u0c56]/, 0.38],
  [/[\u0c2e\u0c2f\u0c39]/, 1.3],
  [/[\u0c00-\u0c7f]/, 0.78],
];
const DEFAULT_CHARACTER_WIDTH = 0.61;

export interface MeasuredName extends ScreenSize {
  lines: string[];
}

const measuredNames = new Map<string, MeasuredName>();

function estimateWidth(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    widthEm += entry ? entry[1] : DEFAULT_CHARACTER_WIDTH;
  }
  return Math.ceil(widthEm * LABEL_FONT_SIZE);
}

/** Breaks a long name at the space nearest to its middle. */
function wrapName(name: string): string[] {
  const spaceIndexes = [...name.matchAll(/ /g)].map(({ index }) => index);
  const maxWidth = getScript(name) === 'latin' ? MAX_LATIN_LINE_WIDTH : MAX_LOCAL_LINE_WIDTH;
  if (spaceIndexes.length === 0 || estimateWidth(name) <= maxWidth) {
    return [name];
  }
  const middle = name.length / 2;
  const [breakIndex] = spaceIndexes.sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  return [name.slice(0, breakIndex), name.slice(breakIndex + 1)];
}

/** Estimates a name's size, because a native measurement would arrive a frame too late. */
export function measureName(name: string): MeasuredName {
  let measuredName = measuredNames.get(name);
  if (!measuredName) {
    const lines = wrapName(name);
    const lineHeight = getLineHeight(getScript(name), LABEL_FONT_SIZE);
    const width = Math.max(...lines.map(estimateWidth));
    measuredName = { lines, width, height: lines.length * lineHeight };
    measuredNames.set(name, measuredName);
  }
  return measuredName;
}

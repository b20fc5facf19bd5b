import sharp, { type Sharp } from 'sharp';

const MARK_FILE = 'assets/icon/mark.svg';
const MARK_VIEW_BOX_SIZE = 48;
const SVG_DPI = 72;

export interface IconStyle {
  lineColor: string;
  stationColor: string;
  /** The width of the mark as a fraction of the image's. */
  markScale: number;
  /** The shape of the green background. Without it the image is transparent. */
  background?: 'square' | 'circle';
}

/** Renders the mark, centred on a square image, as PNG. */
export async function drawIcon(style: IconStyle, sizePx: number): Promise<Buffer> {
  // An even margin centres the mark on whole pixels.
  const markSizePx = sizePx - 2 * Math.round((sizePx * (1 - style.markScale)) / 2);
  const mark = await drawMark(style, markSizePx);
  const icon = drawBackground(style.background, sizePx).composite([{ input: mark }]);
  // App Store Connect rejects an icon that has an alpha channel.
  return (style.background === 'square' ? icon.removeAlpha() : icon).png().toBuffer();
}

function drawMark({ lineColor, stationColor }: IconStyle, sizePx: number): Promise<Buffer> {
  const stylesheet = `#line { stroke: ${lineColor} } #station { stroke: ${stationColor} }`;
  const density = (SVG_DPI * sizePx) / MARK_VIEW_BOX_SIZE;
  return sharp(MARK_FILE, { density, svg: { stylesheet } }).resize(sizePx).png().toBuffer();
}

function drawBackground(shape: IconStyle['background'], sizePx: number): Sharp {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
      <linearGradient id="green" x2="0" y2="1">
        <stop stop-color="#0d7c65"/>
        <stop offset="1" stop-color="#075a49"/>
      </linearGradient>
      <rect width="100%" height="100%" rx="${shape === 'circle' ? '50%' : 0}"
        fill="${shape ? 'url(#green)' : 'none'}"/>
    </svg>`;
  return sharp(Buffer.from(svg));
}

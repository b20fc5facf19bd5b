/** Renders the app icons, the notification icon and the splash logos into both native projects. */
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { drawIcon, type IconStyle } from './drawIcon';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Manzil/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ON_GREEN = { lineColor: '#ffffff', stationColor: '#7fe9c0' };
const ON_LIGHT = { lineColor: '#16211d', stationColor: '#0a6b57' };
const ON_DARK = { lineColor: '#eef2f0', stationColor: '#62d6ac' };
const WHITE = { lineColor: '#ffffff', stationColor: '#ffffff' };
const GRAYSCALE = { lineColor: '#ffffff', stationColor: '#b4b4b4' };

const ICON_MARK_SCALE = 0.64;
/** A launcher shows at most the middle 72 dp of an adaptive icon's 108 dp layer. */
const ADAPTIVE_MARK_SCALE = 44 / 108;
const SPLASH_MARK_SIZE_DP = 108;
/** Android's splash screen centres a 288 dp image. */
const ANDROID_SPLASH_SIZE_DP = 288;

async function writeIcon(file: string, style: IconStyle, sizePx: number) {
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, await drawIcon(style, sizePx));
}

async function writeAndroidIcon(directory: string, name: string, style: IconStyle, sizeDp: number) {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const file = `${ANDROID_RESOURCES}/${directory}-${density}/${name}.png`;
    await writeIcon(file, style, sizeDp * scale);
  }
}

async function writeAndroidIcons() {
  const legacyStyle: IconStyle = { ...ON_GREEN, markScale: 0.6, background: 'circle' };
  const layer = { markScale: ADAPTIVE_MARK_SCALE };
  const splash = { markScale: SPLASH_MARK_SIZE_DP / ANDROID_SPLASH_SIZE_DP };

  await writeAndroidIcon('mipmap', 'ic_launcher', legacyStyle, 48);
  await writeAndroidIcon('mipmap', 'ic_launcher_foreground', { ...ON_GREEN, ...layer }, 108);
  await writeAndroidIcon('mipmap', 'ic_launcher_monochrome', { ...WHITE, ...layer }, 108);
  await writeAndroidIcon('drawable', 'ic_notification', { ...WHITE, markScale: 0.92 }, 24);
  for (const [directory, colors] of [
    ['drawable', ON_LIGHT],
    ['drawable-night', ON_DARK],
  ] as const) {
    await writeAndroidIcon(
      directory,
      'splash_logo',
      { ...colors, ...splash },
      ANDROID_SPLASH_SIZE_DP,
    );
  }
}

async function writeIosIcons() {
  const icons = `${IOS_ASSETS}/AppIcon.appiconset`;
  const icon = { markScale: ICON_MARK_SCALE };
  await writeIcon(`${icons}/light.png`, { ...ON_GREEN, ...icon, background: 'square' }, 1024);
  await writeIcon(`${icons}/dark.png`, { ...ON_DARK, ...icon }, 1024);
  await writeIcon(`${icons}/tinted.png`, { ...GRAYSCALE, ...icon }, 1024);

  const logos = `${IOS_ASSETS}/SplashLogo.imageset`;
  for (const scale of [2, 3]) {
    const sizePx = SPLASH_MARK_SIZE_DP * scale;
    await writeIcon(`${logos}/light@${scale}x.png`, { ...ON_LIGHT, markScale: 1 }, sizePx);
    await writeIcon(`${logos}/dark@${scale}x.png`, { ...ON_DARK, markScale: 1 }, sizePx);
  }
}

void Promise.all([writeAndroidIcons(), writeIosIcons()]);

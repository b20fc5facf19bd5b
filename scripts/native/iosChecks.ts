import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import type { Checks } from './Checks';
import {
  APPLICATION_ID,
  assertContains,
  assertExists,
  assertTilesExist,
  assertWellFormedXml,
  findFiles,
  getAppName,
  getAppVersion,
  readJson,
  readText,
  URL_SCHEME,
} from './projectFiles';
import { readXcodeProject } from './xcodeProject';

const APP = 'ios/Manzil';
const ASSET_CATALOG = `${APP}/Images.xcassets`;
/** The icon library's pod copies these to the root of the app. */
const ICON_FONTS = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

function readPlist(name: string) {
  return parsePlist(readText(`${APP}/${name}`)) as Record<string, unknown>;
}

function assertResource(path: string, type?: string) {
  const resource = readXcodeProject().resourceFiles.find(file => file.path === path);
  assert.ok(resource, `${path} is not in the Resources build phase`);
  assert.ok(!type || resource.type === type, `${path} has type ${resource.type}, not ${type}`);
}

export const iosChecks: Checks = {
  'XML files are well-formed'() {
    findFiles(APP, /\.(plist|entitlements|xcprivacy|storyboard)$/).forEach(assertWellFormedXml);
    findFiles(`${APP}.xcodeproj`, /\.xcscheme$/).forEach(assertWellFormedXml);
  },

  'every file that the project references exists'() {
    readXcodeProject().referencedFiles.forEach(({ path }) => assertExists(path));
  },

  'every Swift file is compiled'() {
    const compiledFiles = readXcodeProject().sourceFiles.map(({ path }) => path);
    assert.deepEqual(compiledFiles.sort(), findFiles(APP, /\.swift$/).sort());
  },

  'ID, version and component name match the app'() {
    const { Debug, Release } = readXcodeProject().buildSettings;
    for (const settings of [Debug, Release]) {
      assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, APPLICATION_ID);
      assert.equal(settings.MARKETING_VERSION, getAppVersion());
    }
    assertContains(`${APP}/AppDelegate.swift`, `withModuleName: "${getAppName()}"`);
  },

  'the scene delegate forwards deep links'() {
    const [urlType] = readPlist('Info.plist').CFBundleURLTypes as Record<string, unknown>[];
    assert.deepEqual(urlType.CFBundleURLSchemes, [URL_SCHEME]);
    assertContains(`${APP}/Info.plist`, '$(PRODUCT_MODULE_NAME).SceneDelegate');
    assertContains(`${APP}/SceneDelegate.swift`, 'initialUrl: connectionOptions.urlContexts');
    assertContains(`${APP}/SceneDelegate.swift`, 'RCTLinkingManager.application(');
  },

  'fonts and tiles are folder references'() {
    assertResource('assets/fonts', 'folder');
    assertResource('assets/tiles', 'folder');
    assertTilesExist();
  },

  'Info.plist lists every font'() {
    const textFonts = readdirSync('assets/fonts').map(name => `fonts/${name}`);
    const expectedFonts = [...textFonts, ...readdirSync(ICON_FONTS)];
    assert.deepEqual(readPlist('Info.plist').UIAppFonts, expectedFonts);
  },

  'the name and the usage strings exist in three languages'() {
    const info = readPlist('Info.plist');
    const keys = [
      'CFBundleDisplayName',
      ...Object.keys(info).filter(key => key.endsWith('UsageDescription')),
      ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary as object),
    ];
    for (const language of ['en', 'te', 'ur']) {
      const file = `${APP}/${language}.lproj/InfoPlist.strings`;
      const translatedKeys = [...readText(file).matchAll(/^"(\w+)" = "[^"]+";$/gm)];
      assert.deepEqual(translatedKeys.map(([, key]) => key).sort(), keys.sort());
      assertResource(file);
    }
  },

  'the alert has background location and time-sensitive delivery'() {
    assert.deepEqual(readPlist('Info.plist').UIBackgroundModes, ['location']);
    assert.deepEqual(readPlist('Manzil.entitlements'), {
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
    for (const settings of Object.values(readXcodeProject().buildSettings)) {
      assert.equal(settings.CODE_SIGN_ENTITLEMENTS, 'Manzil/Manzil.entitlements');
    }
  },

  'the Podfile sets up the permissions and MapLibre'() {
    assertContains('ios/Podfile', "['LocationAccuracy', 'LocationAlways', 'LocationWhenInUse']");
    assertContains('ios/Podfile', '$MLRN.post_install(installer)');
  },

  'every image of the asset catalog exists'() {
    for (const file of findFiles(ASSET_CATALOG, /Contents\.json$/)) {
      const { images = [] } = readJson<{ images?: { filename: string }[] }>(file);
      images.forEach(({ filename }) => assertExists(join(dirname(file), filename)));
    }
  },

  async 'the store icon is 1024 px and opaque'() {
    const icon = sharp(`${ASSET_CATALOG}/AppIcon.appiconset/light.png`);
    const { width, height, hasAlpha } = await icon.metadata();
    assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false });
  },

  'the launch screen stays until the app hides it'() {
    const storyboard = readPlist('Info.plist').UILaunchStoryboardName;
    assertResource(`${APP}/${storyboard}.storyboard`);
    assertContains(`${APP}/ReactNativeDelegate.swift`, `initWithStoryboard("${storyboard}"`);
    assertExists(`${ASSET_CATALOG}/SplashLogo.imageset`);
    assertExists(`${ASSET_CATALOG}/SplashBackground.colorset`);
  },

  'the privacy manifest is bundled and declares no tracking'() {
    assertResource(`${APP}/PrivacyInfo.xcprivacy`);
    assert.equal(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
  },

  'cleartext traffic is limited to the local network'() {
    assert.deepEqual(readPlist('Info.plist').NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  },
};

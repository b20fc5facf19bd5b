import { XMLParser } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { basename, dirname, extname } from 'node:path';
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
  readText,
  URL_SCHEME,
} from './projectFiles';

const MAIN = 'android/app/src/main';
const RESOURCES = `${MAIN}/res`;
const SOURCES = `${MAIN}/java/${APPLICATION_ID.replaceAll('.', '/')}`;
const BUILD_FILE = 'android/app/build.gradle';
const DENSITIES = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'];

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

type Attributes = Record<string, string>;

interface Manifest {
  'uses-permission': Attributes[];
  application: Attributes & {
    activity: Attributes & { 'intent-filter': { data?: Attributes }[] };
    service: Attributes;
  };
}

function readManifest(): Manifest {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readText(`${MAIN}/AndroidManifest.xml`)).manifest;
}

/** Returns every resource that the app defines, as `@type/name`. */
function getResourceIds(): string[] {
  return findFiles(RESOURCES, /\.(xml|png)$/).flatMap(file => {
    const [type] = basename(dirname(file)).split('-');
    if (type !== 'values') {
      return `@${type}/${basename(file, extname(file))}`;
    }
    const definitions = readText(file).matchAll(/<(color|string|style) name="(\w+)"/g);
    return [...definitions].map(([, valueType, name]) => `@${valueType}/${name}`);
  });
}

export const androidChecks: Checks = {
  'XML files are well-formed'() {
    findFiles(MAIN, /\.xml$/).forEach(assertWellFormedXml);
  },

  'every referenced resource exists'() {
    const resourceIds = getResourceIds();
    for (const file of findFiles(MAIN, /\.xml$/)) {
      // AppCompat defines the resources whose names start with abc_.
      for (const [id] of readText(file).matchAll(
        /@(color|drawable|mipmap|string|style)\/(?!abc_)\w+/g,
      )) {
        assert.ok(resourceIds.includes(id), `${file} references the undefined resource ${id}`);
      }
    }
  },

  'ID, version and component name match the app'() {
    assertContains(BUILD_FILE, `applicationId "${APPLICATION_ID}"`);
    assertContains(BUILD_FILE, `versionName "${getAppVersion()}"`);
    assertContains(`${SOURCES}/MainActivity.kt`, `String = "${getAppName()}"`);
  },

  'the activity opens deep links'() {
    const { activity } = readManifest().application;
    const schemes = activity['intent-filter'].flatMap(({ data }) => data?.['android:scheme'] ?? []);
    assert.deepEqual(schemes, [URL_SCHEME]);
    assert.equal(activity['android:launchMode'], 'singleTask');
  },

  'the manifest requests only the expected permissions'() {
    const permissions = readManifest()
      ['uses-permission'].filter(permission => permission['tools:node'] !== 'remove')
      .map(permission => permission['android:name'].replace('android.permission.', ''));
    assert.deepEqual(permissions.sort(), EXPECTED_PERMISSIONS);
  },

  'Notifee has its Maven directory and a location service'() {
    const mavenDirectory = 'node_modules/@notifee/react-native/android/libs';
    assertContains('android/build.gradle', mavenDirectory);
    assertExists(`${mavenDirectory}/app/notifee/core/maven-metadata.xml`);
    assert.deepEqual(readManifest().application.service, {
      'android:name': 'app.notifee.core.ForegroundService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType',
    });
  },

  'fonts and tiles are assets'() {
    assertContains(BUILD_FILE, 'main.assets.srcDirs += "../../assets"');
    assertExists('assets/fonts');
    assertTilesExist();
  },

  'icons and splash logos exist at every density'() {
    for (const density of DENSITIES) {
      assertExists(`${RESOURCES}/mipmap-${density}/ic_launcher.png`);
      assertExists(`${RESOURCES}/drawable-${density}/ic_notification.png`);
      assertExists(`${RESOURCES}/drawable-${density}/splash_logo.png`);
      assertExists(`${RESOURCES}/drawable-night-${density}/splash_logo.png`);
    }
    assertContains(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`, '<monochrome');
  },

  'the activity sets up the splash screen and react-native-screens'() {
    assert.equal(readManifest().application.activity['android:theme'], '@style/SplashTheme');
    assertContains(`${SOURCES}/MainActivity.kt`, 'RNBootSplash.init(this, R.style.SplashTheme)');
    assertContains(`${SOURCES}/MainActivity.kt`, 'fragmentFactory = RNScreensFragmentFactory()');
  },

  'the app is translated, mirrored and edge-to-edge'() {
    assertContains(`${RESOURCES}/values-te/strings.xml`, '"app_name"');
    assertContains(`${RESOURCES}/values-ur/strings.xml`, '"app_name"');
    assert.equal(readManifest().application['android:supportsRtl'], 'true');
    assertContains('android/gradle.properties', 'edgeToEdgeEnabled=true');
  },

  'release allows no cleartext traffic'() {
    const { application } = readManifest();
    // React Native's Gradle plugin sets this placeholder to false in release.
    assert.equal(application['android:usesCleartextTraffic'], '${usesCleartextTraffic}');
    assert.equal(application['android:networkSecurityConfig'], undefined);
  },

  'release is signed from the environment'() {
    const releaseBlocks =
      readText(BUILD_FILE)
        .match(/release \{[^}]*\}/g)
        ?.join('\n') ?? '';
    assert.match(releaseBlocks, /storePassword System\.getenv/);
    assert.match(releaseBlocks, /signingConfig = signingConfigs\.findByName\("release"\)/);
    assert.doesNotMatch(releaseBlocks, /debug/i);
  },
};

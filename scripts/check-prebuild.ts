// Generates the native projects in a temporary directory, and checks what the stores will see.
import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { LANGUAGES } from '@/lib/domain/settings-schema';

import { PROJECT_ROOT, runExpo } from './expo-cli';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const ANDROID_SOURCE = 'android/app/src';
const MAIN_MANIFEST = `${ANDROID_SOURCE}/main/AndroidManifest.xml`;
const INFO_PLIST = 'ios/Dayleaf/Info.plist';

const ANDROID_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  // expo-calendar asks for read and write access together.
  'android.permission.WRITE_CALENDAR',
];
const IOS_USAGE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
];
/** A build phase of expo-dev-launcher removes this key from release builds. */
const IOS_DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const directory = mkdtempSync(path.join(tmpdir(), 'dayleaf-prebuild-'));

/** Drops the white space between XML tags, so that a check need not follow the indentation. */
function readOutput(relativePath: string): string {
  return readFileSync(path.join(directory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

function assertContains(relativePath: string, expectedText: string) {
  assert.ok(
    readOutput(relativePath).includes(expectedText),
    `${relativePath} lacks ${expectedText}`,
  );
}

function listUsageKeys(relativePath: string): string[] {
  return [...new Set(readOutput(relativePath).match(/NS\w+UsageDescription/g))].sort();
}

/** Lists the manifests of the installed native libraries, which Gradle merges into the app's. */
function listLibraryManifests(): string[] {
  const modulesDirectory = path.join(directory, 'node_modules');
  return readdirSync(modulesDirectory)
    .flatMap((name) =>
      name.startsWith('@')
        ? readdirSync(path.join(modulesDirectory, name)).map((child) => `${name}/${child}`)
        : name,
    )
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(path.join(directory, manifestPath)));
}

function listReleasePermissions(): string[] {
  const tags = [
    MAIN_MANIFEST,
    `${ANDROID_SOURCE}/release/AndroidManifest.xml`,
    ...listLibraryManifests(),
  ].flatMap((manifestPath) => readOutput(manifestPath).match(/<uses-permission[^>]*>/g) ?? []);
  const getName = (tag: string) => /android:name="([^"]+)"/.exec(tag)?.[1] ?? tag;
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

before(() => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], directory);
});

after(() => rmSync(directory, { recursive: true }));

describe('the Android project', () => {
  test('has only the permissions that the app uses', () => {
    assert.deepEqual(listReleasePermissions(), ANDROID_PERMISSIONS);
  });

  test('opens .routy files', () => {
    assertContains(MAIN_MANIFEST, 'android:mimeType="application/octet-stream"');
    assertContains(MAIN_MANIFEST, String.raw`android:pathPattern=".*\\.routy"`);
  });

  test('lets the database grow to 512 MB', () => {
    assertContains('android/gradle.properties', 'AsyncStorage_db_size_in_MB=512');
  });

  for (const [attribute, name] of [
    ['fullBackupContent', 'backup_rules'],
    ['dataExtractionRules', 'data_extraction_rules'],
  ]) {
    test(`backs up everything but the snapshots, by ${name}`, () => {
      const rules = readOutput(`${ANDROID_SOURCE}/main/res/xml/${name}.xml`).match(
        /<(in|ex)clude[^>]*>/g,
      );

      assertContains(MAIN_MANIFEST, 'android:allowBackup="true"');
      assertContains(MAIN_MANIFEST, `android:${attribute}="@xml/${name}"`);
      assert.deepEqual(rules, ['<exclude domain="file" path="snapshots/" />']);
    });
  }

  for (const resource of [
    'drawable-xxhdpi/notification_icon.png',
    'mipmap-anydpi-v26/ic_launcher.xml',
    'mipmap-anydpi-v26/shortcut_add_todo.xml',
    'mipmap-anydpi-v26/shortcut_stats.xml',
    'mipmap-anydpi-v26/shortcut_today.xml',
  ]) {
    test(`has the icon ${resource}`, () => {
      assert.ok(existsSync(path.join(directory, ANDROID_SOURCE, 'main/res', resource)));
    });
  }
});

describe('the iOS project', () => {
  test('has only the permissions that the app uses', () => {
    assert.deepEqual(listUsageKeys(INFO_PLIST), [...IOS_USAGE_KEYS, IOS_DEBUG_USAGE_KEY].sort());
  });

  test('has no entitlement', () => {
    assert.doesNotMatch(readOutput('ios/Dayleaf/Dayleaf.entitlements'), /<key>/);
  });

  for (const language of LANGUAGES) {
    test(`explains each permission in ${language}`, () => {
      const stringsPath = `ios/Dayleaf/Supporting/${language}.lproj/InfoPlist.strings`;

      assert.deepEqual(listUsageKeys(stringsPath), IOS_USAGE_KEYS);
    });
  }

  test('exports and opens the .routy type', () => {
    assertContains(INFO_PLIST, '<key>UTTypeIdentifier</key><string>app.dayleaf.routy</string>');
    assertContains(INFO_PLIST, '<key>public.filename-extension</key><array><string>routy</string>');
    assertContains(
      INFO_PLIST,
      '<key>LSItemContentTypes</key><array><string>app.dayleaf.routy</string>',
    );
  });

  test('keeps the stored data in device backups', () => {
    assertContains(INFO_PLIST, '<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
  });
});

import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import lockfile from '../../../package-lock.json';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const ROOT_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');
const NODE_MODULES = path.join(ROOT_DIRECTORY, 'node_modules');
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Mathani/Info.plist';
const PREBUILD_TIMEOUT_MS = 180_000;

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'mathani-prebuild-'));
const readProjectFile = (file) => fs.readFileSync(path.join(projectDirectory, file), 'utf8');

// `expo prebuild` generates both native projects from app.json. It needs no SDK and no network.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    const destination = path.join(projectDirectory, name);
    fs.cpSync(path.join(APP_DIRECTORY, name), destination, { recursive: true });
  }
  fs.symlinkSync(NODE_MODULES, path.join(projectDirectory, 'node_modules'), 'junction');
  const cli = path.join(NODE_MODULES, 'expo/bin/cli');
  const template = path.join(NODE_MODULES, 'expo/template.tgz');
  execFileSync(process.execPath, [cli, 'prebuild', '--no-install', '--template', template], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

function readLibraryManifests() {
  return Object.keys(lockfile.packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((file) => fs.existsSync(file))
    .map((file) => fs.readFileSync(file, 'utf8'));
}

/** Applies the manifest merger's rule: the union of all permissions, less the removed ones. */
function listMergedPermissions(manifests) {
  const tags = manifests.join('').match(/<uses-permission[^>]*>/g);
  const getName = (tag) => /android:name="([^"]+)"/.exec(tag)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

describe('Android', () => {
  it('requests only network and audio playback permissions, libraries included', () => {
    const libraryManifests = readLibraryManifests();
    expect(libraryManifests).not.toHaveLength(0);
    expect(listMergedPermissions([readProjectFile(MANIFEST_PATH), ...libraryManifests])).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
    ]);
  });

  it('has backup off', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  it('supports a right-to-left layout', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:supportsRtl="true"');
  });

  it("raises AsyncStorage's size limit", () => {
    expect(readProjectFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
  });

  it('has the Arabic name', () => {
    expect(readProjectFile('android/app/src/main/res/values-b+ar/strings.xml')).toContain('مثاني');
  });
});

describe('iOS', () => {
  it('requests no permission', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).not.toContain('UsageDescription');
  });

  it('excludes downloads from backup', () => {
    expect(readProjectFile('ios/Mathani/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });

  it('has the Arabic name', () => {
    expect(readProjectFile('ios/Mathani/Supporting/ar.lproj/InfoPlist.strings')).toContain('مثاني');
  });
});

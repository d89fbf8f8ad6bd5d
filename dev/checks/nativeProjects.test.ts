import {readFileSync} from 'node:fs';
import path from 'node:path';

const readProjectFile = relativePath =>
  readFileSync(path.resolve(__dirname, '../..', relativePath), 'utf8');

const getMatches = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

describe('Android', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  it('declares only the permissions that the app uses', () => {
    expect(getMatches(manifest, /android\.permission\.(\w+)" \/>/g)).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'RECEIVE_BOOT_COMPLETED',
      'WAKE_LOCK',
    ]);
  });

  it.each([
    'react-native-keychain',
    'react-native-tcp-socket',
    'react-native-udp',
    'react-native-zeroconf',
    '@react-native-community/netinfo',
  ])('declares or removes every permission that %s merges in', library => {
    const permissionPattern = /"(android\.permission\.\w+)"/g;
    const libraryManifest = readProjectFile(
      `node_modules/${library}/android/src/main/AndroidManifest.xml`,
    );

    expect(getMatches(manifest, permissionPattern)).toEqual(
      expect.arrayContaining(getMatches(libraryManifest, permissionPattern)),
    );
  });

  it('turns backups off', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('excludes the databases from device transfers', () => {
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<device-transfer>.*<exclude domain="database"/s,
    );
  });

  it('opens tonerly:// links', () => {
    expect(manifest).toContain('<data android:scheme="tonerly" />');
  });

  it('loads the dev entry point in debug builds', () => {
    expect(
      readProjectFile('android/app/src/main/java/com/tonerly/app/MainApplication.kt'),
    ).toContain('if (BuildConfig.DEBUG) "dev/phone/index"');
  });

  it('bundles index.js in release builds', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain('file("../../index.js")');
  });

  it('signs release builds with the upload key', () => {
    expect(readProjectFile('android/app/build.gradle')).toMatch(
      /release \{\s+signingConfig signingConfigs\.release/,
    );
  });
});

describe('iOS', () => {
  const infoPlist = readProjectFile('ios/Tonerly/Info.plist');
  const appDelegate = readProjectFile('ios/Tonerly/AppDelegate.swift');
  const getPlistArray = key =>
    getMatches(infoPlist.split(`<key>${key}</key>`)[1].split('</array>')[0], /<string>(.*)</g);

  it('explains each permission', () => {
    expect(getMatches(infoPlist, /<key>NS(\w+)UsageDescription<\/key>\s+<string>[^<]/g)).toEqual([
      'LocalNetwork',
      'PhotoLibrary',
    ]);
  });

  it('declares the Bonjour service types that the app browses', () => {
    expect(getPlistArray('NSBonjourServices')).toEqual([
      '_ipp._tcp',
      '_ipps._tcp',
      '_printer._tcp',
      '_pdl-datastream._tcp',
      '_tonerly._tcp',
    ]);
  });

  it('permits background fetch', () => {
    expect(getPlistArray('UIBackgroundModes')).toEqual(['fetch']);
    expect(getPlistArray('BGTaskSchedulerPermittedIdentifiers')).toEqual([
      'com.transistorsoft.fetch',
    ]);
  });

  it('opens tonerly:// links', () => {
    expect(getPlistArray('CFBundleURLSchemes')).toEqual(['tonerly']);
  });

  it('registers the icon font', () => {
    expect(getPlistArray('UIAppFonts')).toEqual(['MaterialDesignIcons.ttf']);
  });

  it('uses the scene life cycle', () => {
    expect(infoPlist).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
  });

  it('excludes the databases from backups', () => {
    expect(appDelegate).toMatch(/applicationSupportDirectory.*isExcludedFromBackup = true/s);
  });

  it('loads the dev entry point from Metro in debug builds', () => {
    expect(appDelegate).toMatch(/#if DEBUG\s+.*forBundleRoot: "dev\/phone\/index"/);
  });

  it('bundles the entry point of each configuration', () => {
    const project = readProjectFile('ios/Tonerly.xcodeproj/project.pbxproj');
    const settings = project.matchAll(/ENTRY_FILE = (\S+);.*?name = (\w+);/gs);

    expect([...settings].map(([, entryFile, name]) => [name, entryFile])).toEqual([
      ['Debug', 'dev/phone/index.js'],
      ['Release', 'index.js'],
    ]);
  });
});

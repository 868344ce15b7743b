import path from 'node:path';

import { checkProjects } from '../checkProjects';
import { generateModuleSpecs } from '../generateModuleSpecs';
import { getText, readProjectFiles } from '../projectFiles';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const PBXPROJ = 'ios/Doorpin.xcodeproj/project.pbxproj';
const OBJC_MODULE = 'ios/Doorpin/Modules/Watch/DoorpinWatchModule.mm';
const SWIFT_SERVICE = 'ios/Doorpin/Modules/Watch/WatchService.swift';
const IOS_CATALOG = 'ios/Doorpin/Images.xcassets';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/doorpin';
const KOTLIN_MODULE = `${KOTLIN_DIRECTORY}/watch/WatchModule.kt`;
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const files = readProjectFiles(ROOT_DIRECTORY);
const specs = generateModuleSpecs(ROOT_DIRECTORY);

function checkWithFile(filePath, text) {
  return checkProjects(new Map(files).set(filePath, text), specs);
}

function checkWithEdit(filePath, pattern, replacement = '') {
  return checkWithFile(
    filePath,
    getText(files, filePath).replace(pattern, replacement),
  );
}

function checkWithoutFile(filePath) {
  const remainingFiles = new Map(files);
  remainingFiles.delete(filePath);
  return checkProjects(remainingFiles, specs);
}

it('accepts the committed projects', () => {
  expect(checkProjects(files, specs)).toEqual([]);
});

describe('module methods', () => {
  it('rejects a method removed from Swift', () => {
    const errors = checkWithEdit(
      SWIFT_SERVICE,
      /@objc static func clearPayload.*?\n {2}}/s,
    );

    expect(errors).toEqual([
      `${OBJC_MODULE}: Swift class WatchService has no @objc static method clearPayload:reject:`,
    ]);
  });

  it('rejects a Swift argument label that changes the selector', () => {
    const errors = checkWithEdit(SWIFT_SERVICE, '_ payloadJson', 'payloadJson');

    expect(errors).toEqual([
      `${OBJC_MODULE}: Swift class WatchService has no @objc static method publishPayload:resolve:reject:`,
    ]);
  });

  it('rejects a method removed from Objective-C++', () => {
    const errors = checkWithEdit(OBJC_MODULE, /- \(void\)clearPayload.*?}/s);

    expect(errors).toEqual([
      `${OBJC_MODULE}: missing method clearPayload:reject:`,
    ]);
  });

  it('rejects an Objective-C++ method that does not forward', () => {
    const errors = checkWithEdit(OBJC_MODULE, /\[WatchService getStatus.*/);

    expect(errors).toEqual([
      `${OBJC_MODULE}: getStatus:reject: is not forwarded to Swift`,
    ]);
  });

  it('rejects a method removed from Kotlin', () => {
    const errors = checkWithEdit(
      KOTLIN_MODULE,
      /override fun getStatus.*?\n\n/s,
    );

    expect(errors).toEqual([`${KOTLIN_MODULE}: missing method getStatus`]);
  });

  it.each([OBJC_MODULE, KOTLIN_MODULE])(
    'rejects an event that %s never emits',
    filePath => {
      const errors = checkWithEdit(
        filePath,
        /emitOnStatusChange/g,
        'invalidate',
      );

      expect(errors).toEqual([`${filePath}: emitOnStatusChange is never used`]);
    },
  );

  it('rejects an unregistered Kotlin module', () => {
    const errors = checkWithEdit(
      `${KOTLIN_DIRECTORY}/DoorpinPackage.kt`,
      /.*::WatchModule,/,
    );

    expect(errors).toEqual([
      `${KOTLIN_MODULE}: not registered in the BaseReactPackage`,
    ]);
  });
});

describe('syntax', () => {
  it.each([
    SWIFT_SERVICE,
    OBJC_MODULE,
    KOTLIN_MODULE,
    PBXPROJ,
    'android/app/build.gradle',
  ])('rejects a dropped brace in %s', filePath => {
    const errors = checkWithEdit(filePath, '}');

    expect(errors).toEqual([
      expect.stringContaining(`${filePath}: syntax error`),
    ]);
  });

  it.each(['ios/Doorpin/Info.plist', MANIFEST])(
    'rejects an unclosed element in %s',
    filePath => {
      const errors = checkWithEdit(filePath, /<\/[\w-]+>/);

      expect(errors).toEqual([
        expect.stringContaining(`${filePath}: syntax error`),
      ]);
    },
  );
});

describe('target membership', () => {
  it('rejects a Swift file that left its target', () => {
    const errors = checkWithEdit(PBXPROJ, /.*WatchService.swift in Sources.*/g);

    expect(errors).toEqual([`${SWIFT_SERVICE}: not in target Doorpin`]);
  });

  it('rejects a shared file that left the targets that use it', () => {
    const errors = checkWithEdit(PBXPROJ, /.*Theme.swift in Sources.*/g);

    expect(errors).toEqual([
      'ios/Shared/Theme.swift: not in target DoorpinWidget',
      'ios/Shared/Theme.swift: not in target DoorpinWatch',
      'ios/Shared/Theme.swift: not in any target',
    ]);
  });

  it('rejects a reference to a deleted file', () => {
    const errors = checkWithoutFile(SWIFT_SERVICE);

    expect(errors).toEqual([`${PBXPROJ}: missing file ${SWIFT_SERVICE}`]);
  });

  it('rejects a reference to a deleted project object', () => {
    const errors = checkWithEdit(PBXPROJ, /.*path = WatchService.swift.*/);

    expect(errors).toEqual([
      expect.stringContaining(`${PBXPROJ}: missing object`),
    ]);
  });

  it('rejects a Kotlin file outside the source sets', () => {
    const errors = checkWithFile(
      'android/app/Extra.kt',
      'package app.doorpin\n',
    );

    expect(errors).toEqual([
      'android/app/Extra.kt: not in its package directory of an included module',
    ]);
  });

  it('rejects a manifest component without a class', () => {
    const errors = checkWithoutFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`);

    expect(errors).toEqual([
      `${MANIFEST}: missing class app.doorpin.MainActivity`,
    ]);
  });
});

describe('resources', () => {
  it.each([
    [
      `${IOS_CATALOG}/AppIcon12.appiconset/Contents.json`,
      'ios/Doorpin: missing resource AppIcon12',
    ],
    [
      `${IOS_CATALOG}/AppIcon12.appiconset/icon.png`,
      `${IOS_CATALOG}/AppIcon12.appiconset: missing image icon.png`,
    ],
    [
      'ios/DoorpinWidget/Assets.xcassets/Logo.imageset/Contents.json',
      'ios/DoorpinWidget: missing resource Logo',
    ],
    [
      'android/shared/src/main/res/mipmap-anydpi/ic_launcher_12.xml',
      `${MANIFEST}: missing resource mipmap/ic_launcher_12`,
    ],
  ])('rejects a deleted %s', (filePath, expectedError) => {
    expect(checkWithoutFile(filePath)).toEqual([expectedError]);
  });

  it('rejects a font that its target does not bundle', () => {
    const errors = checkWithEdit(
      'ios/Doorpin/Info.plist',
      'Manrope-Bold',
      'Manrope-Light',
    );

    expect(errors).toEqual(['ios/Doorpin: missing resource Manrope-Light.ttf']);
  });

  it('rejects an undefined resource in Kotlin', () => {
    const filePath = `${KOTLIN_DIRECTORY}/Extra.kt`;

    const errors = checkWithFile(
      filePath,
      'package app.doorpin\n\nval title = R.string.unknown\n',
    );

    expect(errors).toEqual([`${filePath}: missing resource string/unknown`]);
  });

  it('rejects an iOS build configuration with 11 icons', () => {
    const errors = checkWithEdit(PBXPROJ, ' AppIcon12');

    expect(errors).toEqual([
      'ios/Doorpin: a build configuration omits icon AppIcon12',
    ]);
  });

  it('rejects a renamed launcher alias', () => {
    const errors = checkWithEdit(MANIFEST, '.Launcher12', '.Launcher13');

    expect(errors).toEqual([
      `${MANIFEST}: missing alias .Launcher12 with icon @mipmap/ic_launcher_12`,
    ]);
  });
});

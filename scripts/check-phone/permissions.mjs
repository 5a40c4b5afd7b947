import { pascalCase } from 'es-toolkit';
import {
  findCaptures,
  IOS_APP_DIRECTORY,
  readAndroidManifest,
  readInfoPlist,
  readText,
} from './project.mjs';

/** The only file that requests permissions. */
const ADAPTER_PATH = 'src/native/permissions.ts';
const LANGUAGES = ['en', 'ja'];

const PURPOSE_KEYS = {
  CALENDARS: [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
  ],
  CAMERA: ['NSCameraUsageDescription'],
  LOCATION_WHEN_IN_USE: ['NSLocationWhenInUseUsageDescription'],
  NOTIFICATIONS: [],
  PHOTO_LIBRARY_ADD_ONLY: ['NSPhotoLibraryAddUsageDescription'],
};

function* checkIosPermission(permission) {
  const handlerName = pascalCase(permission);
  if (!readText('ios/Podfile').includes(`'${handlerName}'`)) {
    yield `setup_permissions in the Podfile lacks ${handlerName}`;
  }
  const purposeKeys = PURPOSE_KEYS[permission];
  if (!purposeKeys) {
    yield `PURPOSE_KEYS has no entry for ${permission}`;
    return;
  }
  const infoPlist = readInfoPlist();
  for (const key of purposeKeys) {
    if (!infoPlist[key]) {
      yield `Info.plist lacks ${key}`;
    }
  }
}

function* checkTranslations(language) {
  const path = `${IOS_APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`;
  const translatedKeys = findCaptures(readText(path), /^"(\w+)" = ".+";/gm);
  for (const key of Object.keys(readInfoPlist())) {
    if (key.endsWith('UsageDescription') && !translatedKeys.includes(key)) {
      yield `${path} lacks ${key}`;
    }
  }
}

function* checkAndroidPermission(permission) {
  const declaration = readAndroidManifest()['uses-permission'].find(
    element => element['android:name'] === `android.permission.${permission}`,
  );
  if (!declaration || declaration['tools:node'] === 'remove') {
    yield `AndroidManifest.xml does not declare ${permission}`;
  }
}

export function* checkPermissions() {
  const adapter = readText(ADAPTER_PATH);
  const iosPermissions = findCaptures(adapter, /\bIOS\.(\w+)/g);
  const androidPermissions = findCaptures(adapter, /\bANDROID\.(\w+)/g);
  // requestNotifications takes no permission constant.
  for (const permission of [...iosPermissions, 'NOTIFICATIONS']) {
    yield* checkIosPermission(permission);
  }
  for (const permission of [...androidPermissions, 'POST_NOTIFICATIONS']) {
    yield* checkAndroidPermission(permission);
  }
  for (const language of LANGUAGES) {
    yield* checkTranslations(language);
  }
}

// An Expo config plugin, in JavaScript because Expo compiles app.config.ts alone and not what it names.
const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

/** Asked for by Expo's template or by a library, and never used by this app. */
const UNUSED_ON_ANDROID = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system's photo picker hands over the one chosen picture without them.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-screen-capture, to notice screenshots among her photos.
  'android.permission.READ_MEDIA_IMAGES',
  // NetInfo, for the network's name.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store, through androidx.biometric.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications, through Firebase messaging, the install referrer and ShortcutBadger.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Notifications are all local, so Apple's push entitlement goes. Listed first, this runs after the plugin that adds it. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

module.exports = (config) =>
  withoutRemotePush(AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_ON_ANDROID));

import { Platform } from 'react-native';

/** For a case in which the app, or the phone under it, differs between iOS and Android. */
export const testOnBothPhones = test;

// Android runs the files that import this one, for those cases alone.
if (Platform.OS === 'android') {
  const leaveToIos = () => {};
  Object.assign(globalThis, { test: Object.assign(leaveToIos, { each: () => leaveToIos }) });
}

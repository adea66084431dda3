export { pickDate } from './datePicker';
export { launchApp, launchStores, recreateActivity, standIn } from './launch';
export { interceptCalls, setOnline } from './network';
export { tapNotification } from './notifications';
export { press, untilGone } from './onScreen';
export { phone } from './state';
export { pressBack, setAppState, switcherShowsScreen, travelTo } from './lifecycle';

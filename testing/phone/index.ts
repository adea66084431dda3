export { pickDate } from './datePicker';
export { launchApp, launchStores, standIn } from './launch';
export { interceptCalls, setOnline } from './network';
export { tapNotification } from './notifications';
export { phone } from './state';
export { pressBack, setAppState } from './lifecycle';

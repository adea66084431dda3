export { pickDate } from './datePicker';
export { launchApp, standIn } from './launch';
export { setOnline } from './network';
export { tapNotification } from './notifications';
export { phone } from './state';
export { pressBack, setAppState } from './lifecycle';

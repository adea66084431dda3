export { default } from './self-check';

export { buildWeb as main } from '../lib/webBuild';

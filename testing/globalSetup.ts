export { buildServer as default } from '../scripts/lib/serverBuild';

export { removeServerTemplate as default } from '../server/serverTemplate';

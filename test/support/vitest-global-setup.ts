export { startSharedServer as default } from './test-server';

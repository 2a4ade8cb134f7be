import { runExpo } from './expo';

runExpo(['export', 'dev', '--platform', 'web', ...process.argv.slice(2)]);

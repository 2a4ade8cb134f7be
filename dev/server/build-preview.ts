import { runExpo } from './expo';

runExpo(['export', 'dev', '--platform', 'web']);

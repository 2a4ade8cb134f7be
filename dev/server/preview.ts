import path from 'node:path';

import sirv from 'sirv';

import { serveWithStandIns } from './stand-in-server';

void serveWithStandIns(sirv(path.join(__dirname, '../dist'), { single: true, dev: true, etag: true }));

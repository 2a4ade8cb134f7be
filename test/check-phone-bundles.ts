// Run after `npm run build`. Fails if a phone bundle holds anything that is only for development.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

for (const platform of ['android', 'ios']) {
  const folder = `dist/_expo/static/js/${platform}`;
  const map = readdirSync(folder).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${folder}/${map}`, 'utf8'));

  assert(sources.includes('/src/services/files.ts'), 'the source map names files in an unexpected way');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench)\/|\.test\.tsx?$/.test(source)),
    [],
  );
  console.log(`The ${platform} bundle holds nothing from dev/, test/ or bench/.`);
}

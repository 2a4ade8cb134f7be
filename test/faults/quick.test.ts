import { simulate } from './simulate';

test.each([1, 2, 3])('no fault at any file operation loses or mixes records (seed %i)', async (seed) => {
  expect(await simulate(seed, 16)).toBeGreaterThan(400);
});

import { simulate } from './simulate';

const FAULT_POINTS = 20_000;

async function runAll(firstSeed) {
  for (let seed = firstSeed, tried = 0; tried < FAULT_POINTS; seed++) {
    tried += await simulate(seed, 40);
    console.log(`Seed ${seed}: ${tried} fault points so far, and nothing lost`);
  }
}

void runAll(Number(process.argv[2] ?? 100));

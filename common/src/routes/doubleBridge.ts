import { computePathDuration, type DurationMatrix } from './durationMatrix.ts';
import { createSeededRandom } from './seededRandom.ts';
import { improveWithTwoOpt } from './twoOpt.ts';

const PERTURBATION_COUNT = 250;
/** Constant, so that every device computes the same order from the same matrix. */
const RANDOM_SEED = 20_270_521;

/** Swaps two adjacent inner segments, a change that no single 2-opt move undoes. */
function applyDoubleBridge(path: number[], getRandomNumber: () => number): number[] {
  const drawPosition = () => 1 + Math.floor(getRandomNumber() * (path.length - 1));
  const cutPositions = [drawPosition(), drawPosition(), drawPosition()];
  const [firstCut, secondCut, thirdCut] = cutPositions.sort((first, second) => first - second);
  return path
    .slice(0, firstCut)
    .concat(path.slice(secondCut, thirdCut), path.slice(firstCut, secondCut), path.slice(thirdCut));
}

/** Iterated local search: perturbs the best path, applies 2-opt, and keeps a result no longer. */
export function improveWithPerturbations(matrix: DurationMatrix, initialPath: number[]): number[] {
  const getRandomNumber = createSeededRandom(RANDOM_SEED);
  let bestPath = initialPath;
  let bestDurationS = computePathDuration(matrix, bestPath);

  for (let iteration = 0; iteration < PERTURBATION_COUNT; iteration++) {
    const path = improveWithTwoOpt(matrix, applyDoubleBridge(bestPath, getRandomNumber));
    const durationS = computePathDuration(matrix, path);
    if (durationS <= bestDurationS) {
      bestPath = path;
      bestDurationS = durationS;
    }
  }
  return bestPath;
}

const XP_PER_LEVEL_UNIT = 100;

export function computeLevel(xp: number): number {
  return Math.floor(Math.sqrt(xp / XP_PER_LEVEL_UNIT)) + 1;
}

/** Returns the lowest `xp` at which `computeLevel` returns `level`. */
export function computeLevelStartXp(level: number): number {
  return (level - 1) ** 2 * XP_PER_LEVEL_UNIT;
}

/** A repeatable source of evenly spread numbers, for tests that count how often something holds. */
export function seeded(seed: number) {
  let state = seed;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return {
    between: (min: number, max: number) => min + (max - min) * next(),
    normal: (deviation: number) =>
      deviation * Math.sqrt(-2 * Math.log(next())) * Math.cos(2 * Math.PI * next()),
  };
}

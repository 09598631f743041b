export function getPercentile(values: number[], fraction: number): number {
  return (
    values.toSorted((first, second) => first - second)[Math.floor(values.length * fraction)] ?? NaN
  );
}

interface DistanceParts {
  value: string;
  unit: 'm' | 'km';
}

/** Returns whole metres below 1 km, and kilometres to one decimal place from there on. */
export function formatDistanceParts(distanceM: number): DistanceParts {
  const roundedM = Math.round(distanceM);
  if (roundedM < 1000) return { value: String(roundedM), unit: 'm' };
  return { value: (Math.round(distanceM / 100) / 10).toFixed(1), unit: 'km' };
}

/** Returns a label such as "540 m" or "1.2 km". */
export function formatDistanceLabel(distanceM: number): string {
  const { value, unit } = formatDistanceParts(distanceM);
  return `${value} ${unit}`;
}

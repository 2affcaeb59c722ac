export const STATION_COUNTS = [4, 8, 12, 16, 24, 32] as const;

/** The angles, in radians, of evenly spaced stations round a pipe, starting from station 0. */
export const stationAngles = (stations: number) =>
  Array.from({ length: stations }, (_, i) => (2 * Math.PI * i) / stations);

/** WGS 84 coordinates in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

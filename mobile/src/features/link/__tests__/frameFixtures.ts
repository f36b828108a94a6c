/** A value for each of the 13 metrics, under its key in a gateway frame. */
export const ALL_METRIC_FIELDS = {
  spd: 82.5,
  rpm: 1450,
  fuel: 61.2,
  def: 74,
  load: 38,
  clt: 88,
  oilT: 97,
  iat: 41,
  oilP: 310,
  boost: 140,
  air: 820,
  odo: 412305.4,
  hrs: 9120.6,
};

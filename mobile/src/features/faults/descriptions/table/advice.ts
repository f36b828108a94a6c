// Advice that several table entries share.

export const MENTION_IN_REPORT = 'Mention it in your next inspection report.';

// Stopping
export const PULL_OVER = 'Pull over as soon as it is safe.';
const SELF_SHUTDOWN =
  'It may lose power or shut itself down first, which makes the steering heavy.';
export const STOP_ENGINE = `Pull over as soon as it is safe, then shut the engine off. ${SELF_SHUTDOWN}`;
export const STOP_ENGINE_CLEAR_OF_GRASS = `Pull over as soon as it is safe, clear of dry grass and fuel pumps, then shut the engine off. ${SELF_SHUTDOWN}`;
export const NO_RESTART = 'Restart only to get out of danger, and call your fleet.';
export const IF_FIRE = 'If you see fire, get well clear and call emergency services.';
export const STOP_BEFORE_STALL =
  'Turn on your hazard lights and pull over as soon as it is safe. The engine may lose power or stop, which makes the steering heavy. Call your fleet.';
export const STOP_BEFORE_IDLE =
  'Turn on your hazard lights and pull over as soon as it is safe, while you still have speed. The engine may lose power without warning. Call your fleet.';
export const STOP_FOR_TURBO = `${PULL_OVER} The engine may lose power and engine braking, so do not start down a grade. Call your fleet.`;
export const STOP_FOR_FILTER = `${STOP_ENGINE_CLEAR_OF_GRASS} Do not start a regen. Call your fleet.`;
export const STOP_FOR_HOT_EXHAUST = `${STOP_ENGINE_CLEAR_OF_GRASS} ${IF_FIRE} Stay away from the exhaust and call your fleet.`;
export const IF_AIR_FELL =
  'If the air fell while driving, stay parked and call your fleet, even if it builds again.';
export const STOP_FOR_AIR = `Pull over as soon as it is safe, braking steadily without pumping the pedal, then set the parking brake. ${IF_AIR_FELL} If you have just started the engine, wait until both air gauges read normal.`;
export const STOP_FOR_TIRE = `Hold the wheel firmly and slow down gradually, braking as little as you can. Pull over as soon as it is safe, clear of dry grass. ${IF_FIRE} Stay away from the tire and call your fleet.`;
export const STOP_FOR_TRANSMISSION =
  'Pull over as soon as it is safe, well clear of traffic, since the truck may not move again.';

// Engine and fuel
export const POWER_LOSS = 'The engine may lose power.';
export const SHUTDOWN_RISK =
  'The engine may lose power, and can shut itself down if this gets worse.';
export const LOW_POWER_CAUTION =
  'Have it checked today. The engine may lose power, so allow more room to merge and climb.';
export const DERATE_CAUTION =
  'Expect to lose power, so allow more room to merge and climb. Unless another fault says to stop, head for a truck stop or shop, leave the engine running and call your fleet. With a DEF fault, parking, a restart or refueling can bring on a limit of 5 mph (8 km/h).';
export const STALL_RISK =
  'Have it checked today. If the engine stumbles or cuts out, turn on your hazard lights and pull over. The steering turns heavy if it stalls.';
export const PEDAL_RISK =
  'Have it checked today. The engine may lose power: if it stops following the accelerator, turn on your hazard lights and pull over.';
export const RESTART_RISK =
  'Have it checked today, and park only where a truck that will not restart is safe.';
export const MISFIRE_CAUTION =
  'Avoid hard pulls and have it checked today. The engine may lose power. Pull over if it knocks, shakes badly or smokes heavily.';
export const CHECK_OIL =
  'Stop at the next safe place, shut the engine off and check the oil level.';
export const TURBO_FAILURE_RISK =
  'Have it checked today, and pull over if you hear a loud whine or see heavy smoke.';
export const POWER_AND_BRAKING_LOSS =
  'Have it checked today. The engine may lose power and engine braking, so slow down and gear down before downgrades.';
export const REFUEL_BY_DISTANCE = `Go by the miles since your last fill, and fill up early. ${MENTION_IN_REPORT}`;
export const FUEL_SPRAY_WARNING = 'Never feel for a leak: fuel under pressure can pierce skin.';
export const FUEL_LEAK_RISK = `If you smell or see fuel, pull over, shut the engine off and call your fleet. ${FUEL_SPRAY_WARNING}`;
export const CHECK_FOR_DRIPS =
  'At your next stop, look for drips from beside the truck. Do not crawl under it.';

// Cooling
export const HOT_COOLANT_WARNING = 'Never open the coolant cap while the engine is hot.';
export const REDUCE_HEAT = `Ease off, gear down on climbs and turn off the air conditioning. If it does not cool, pull over and call your fleet. ${SHUTDOWN_RISK} ${HOT_COOLANT_WARNING}`;
export const WATCH_TEMPERATURE = `Watch the coolant temperature, pull over if it climbs past normal, and have it checked today. ${HOT_COOLANT_WARNING}`;

// Exhaust
export const FILTER_CHECK =
  'Avoid long idling, and have it checked today. If the exhaust filter clogs, the engine will lose power.';
export const HOT_EXHAUST_CAUTION = `Ease off, do not start a regen, and park clear of dry grass. Have it checked today, and pull over if you see smoke or the red stop lamp. ${POWER_LOSS}`;
export const REGEN_SAFETY =
  'The exhaust gets very hot, so park outdoors, clear of people, fuel and dry grass, and stay with the truck.';
export const PARKED_REGEN = `Do a parked regen at the next safe place, or call your fleet if the dash does not allow one. ${REGEN_SAFETY}`;

// DEF and emissions. Some engines apply the speed limit at the next stop, shutdown or refueling.
export const SPEED_LIMIT_RISK =
  'If it is not fixed, the engine may lose power and be limited to 5 mph (8 km/h).';
export const LIMIT_TRIGGERS =
  'On some trucks parking, a restart or refueling brings on that limit.';
export const EMISSIONS_REPAIR = `Ask your fleet for a repair today, before you park for the night. ${SPEED_LIMIT_RISK} ${LIMIT_TRIGGERS}`;
export const DEF_REFILL = `Go straight to the nearest place that sells DEF, and fill the DEF tank before you refuel. Without it the engine will lose power and can be limited to 5 mph (8 km/h). ${LIMIT_TRIGGERS}`;
export const DEF_QUALITY = `Add nothing but new DEF, and tell your fleet today where you last filled it. The tank may need draining. ${SPEED_LIMIT_RISK} ${LIMIT_TRIGGERS}`;
export const INDUCEMENT_CAUTION = `Head for the nearest truck stop or shop, where the truck could stay. Leave the engine running, add DEF if it is low and call your fleet. The engine will lose power and can be limited to 5 mph (8 km/h). ${LIMIT_TRIGGERS}`;

// Brakes and tires
export const ABS_CAUTION =
  'Leave extra room and brake early and gently, above all on slick roads. Have it checked today.';
export const IF_ABS_LAMP = 'If the ABS lamp is on, leave extra room and brake gently.';
export const WHEEL_BEARING_RISK =
  'If that wheel wobbles, smokes or leaks oil, pull over and call your fleet.';
export const STABILITY_CAUTION =
  'Take curves, ramps and slick roads more slowly than usual, and have it checked today.';
export const CHECK_AIR_GAUGES =
  'Stop at the next safe place and check that both air gauges build and hold pressure. If either does not, call your fleet before you drive on. Have it checked today.';
export const CHECK_BRAKE_LIGHTS =
  'Drive without cruise control, and check the brake lights at the next safe stop. Call your fleet before you drive on if they are out, and otherwise have it checked today.';
export const ENGINE_BRAKE_CAUTION =
  'Do not count on engine braking: slow down and gear down before downgrades. Have it checked today.';
export const CHECK_TIRES_DAILY = `Look over your tires at each stop and check them with a gauge daily. ${MENTION_IN_REPORT}`;
export const CHECK_TIRES_NOW =
  'Slow down, and check the tires with a gauge at the next safe place. Call your fleet before you drive on a tire that is damaged, leaking or very low, and do not inflate it yourself.';

// Transmission and axles
export const SHIFTING_CAUTION =
  'Have it checked today. If it stops shifting, pull over well clear of traffic, since it may not go back into gear.';
export const REDUCE_CLUTCH_SLIP =
  'Start in a low gear, avoid creeping, and hold the truck on hills with the brakes.';
export const AXLE_CHECK = `${CHECK_FOR_DRIPS} Have it checked today, and pull over if you hear grinding or smell burning.`;

// Electrical and cab
export const CONTROLLER_CAUTION = `Have it checked today. ${IF_ABS_LAMP} Pull over if the red stop lamp comes on, or if the truck starts to lose power or stops shifting.`;
export const OVERCHARGE_CAUTION =
  'Watch the voltage gauge and have it checked today. If you smell rotten eggs, pull over, shut the engine off and keep away from the batteries.';
export const DRIVER_ASSIST_CAUTION =
  'Drive without cruise control, leave extra room and do not count on a warning. Have it checked today.';

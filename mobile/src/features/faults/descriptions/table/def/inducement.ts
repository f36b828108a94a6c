import type { FaultTableEntry } from '../../faultDescription';
import { EMISSIONS_REPAIR, INDUCEMENT_CAUTION } from '../advice';

export const INDUCEMENT_FAULTS: readonly FaultTableEntry[] = [
  {
    spns: [5246, 5826],
    fmis: null,
    severity: 'warning',
    title: 'Emissions fault may limit your speed',
    explanation: 'A DEF or exhaust fault may have started the steps that end in a speed limit.',
    advice: INDUCEMENT_CAUTION,
  },
  {
    spns: [5246, 5826],
    fmis: [15],
    severity: 'warning',
    title: 'Emissions fault is cutting power',
    explanation:
      'A DEF or exhaust fault has not been fixed, so the engine has begun to limit itself.',
    advice: INDUCEMENT_CAUTION,
  },
  {
    spns: [5246, 5826],
    fmis: [14, 16],
    severity: 'warning',
    title: '5 mph limit is coming',
    explanation:
      'A DEF or exhaust fault has not been fixed. Power is being cut, and a severe speed limit comes next.',
    advice: INDUCEMENT_CAUTION,
  },
  {
    spns: [5246, 5826],
    fmis: [0],
    severity: 'critical',
    title: 'Truck is being limited to 5 mph',
    explanation:
      'A DEF or exhaust fault has reached its last stage. The truck usually needs a repair or a tow.',
    advice:
      'Turn on your hazard lights and get to a safe place out of traffic while you still have speed. The engine will lose power and be held to idle or 5 mph (8 km/h). A restart can lock in the limit, so leave it running unless another fault says otherwise. Call your fleet.',
  },
  {
    spns: [4364],
    fmis: [1, 17, 18, 31],
    severity: 'warning',
    title: 'DEF is not cleaning the exhaust',
    explanation:
      'Too much pollution is reaching the tailpipe. Poor DEF, a blocked injector or a bad sensor can cause this.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [4332, 4349, 4364, 4792],
    fmis: null,
    severity: 'warning',
    title: 'DEF system is not working properly',
    explanation: 'The system that cleans the exhaust with DEF failed one of the engine’s checks.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [4794],
    fmis: null,
    severity: 'warning',
    title: 'DEF catalyst is not detected',
    explanation: 'The catalyst that works with the DEF is acting as if it were broken or missing.',
    advice: EMISSIONS_REPAIR,
  },
  {
    spns: [5842],
    fmis: null,
    severity: 'warning',
    title: 'DEF system cannot check itself',
    explanation: 'A sensor or circuit that watches the DEF system is faulty or unplugged.',
    advice: EMISSIONS_REPAIR,
  },
];

import { describeFault } from '../describeFault';

// These FMIs report a real condition. The others report a failed sensor, circuit or message.
const CONDITION_FMIS = [0, 1, 14, 15, 16, 17, 18, 31];

const DANGEROUS_MEASUREMENTS = [
  { name: 'oil pressure', spns: [100], criticalFmi: 1 },
  { name: 'oil level', spns: [98], criticalFmi: 1 },
  { name: 'oil temperature', spns: [175], criticalFmi: 0 },
  { name: 'crankcase pressure', spns: [22, 101, 153], criticalFmi: 0 },
  { name: 'engine speed', spns: [190], criticalFmi: 0 },
  { name: 'coolant temperature', spns: [110], criticalFmi: 0 },
  { name: 'coolant level', spns: [111, 6303], criticalFmi: 1 },
  { name: 'coolant pressure', spns: [109], criticalFmi: 1 },
  { name: 'intake temperature', spns: [105, 1131, 1636], criticalFmi: 0 },
  { name: 'fuel leakage', spns: [1239], criticalFmi: 0 },
  { name: 'exhaust temperature', spns: [173, 1180, 1184, 3241, 3245, 3249], criticalFmi: 0 },
  { name: 'exhaust filter temperature', spns: [3242, 3246, 3250, 4765, 4766], criticalFmi: 0 },
  { name: 'catalyst temperature', spns: [4360, 4363, 5862], criticalFmi: 0 },
  { name: 'brake air pressure', spns: [46, 117, 118, 1086, 1087, 1088], criticalFmi: 1 },
  { name: 'tire pressure', spns: [241, 2587, 6988], criticalFmi: 1 },
  { name: 'tire temperature', spns: [242], criticalFmi: 0 },
  { name: 'transmission temperature', spns: [120, 177], criticalFmi: 0 },
];

describe('fault severity', () => {
  it.each([
    [91, 2],
    [91, 3],
    [91, 4],
    [91, 9],
    [94, 0],
    [100, 1],
    [105, 0],
    [109, 1],
    [110, 0],
    [110, 14],
    [111, 1],
    [156, 3],
    [156, 4],
    [157, 4],
    [167, 1],
    [175, 0],
    [190, 0],
    [190, 2],
    [558, 9],
    [609, 2],
    [612, 2],
    [629, 9],
    [635, 7],
    [641, 9],
    [974, 2],
    [974, 3],
    [974, 4],
    [974, 19],
    [1131, 0],
    [1664, 31],
    [3242, 16],
    [3246, 16],
    [4363, 16],
    [5246, 0],
    [6150, 12],
    [6713, 13],
  ])('is critical for %i/%i, whose published lamp is red', (spn, fmi) => {
    expect(describeFault(spn, fmi).severity).toBe('critical');
  });

  it.each([
    [37, 1],
    [98, 0],
    [558, 19],
    [1109, 0],
    [2623, 4],
    [2630, 0],
    [3251, 0],
    [3719, 0],
  ])('is critical for %i/%i, which can disable the truck', (spn, fmi) => {
    expect(describeFault(spn, fmi).severity).toBe('critical');
  });

  it.each([
    [94, 18],
    [100, 3],
    [100, 18],
    [105, 16],
    [110, 3],
    [110, 16],
    [111, 18],
    [157, 18],
    [168, 18],
    [175, 16],
    [1569, 31],
    [1761, 18],
    [5246, 15],
    [5246, 16],
  ])('is a warning for %i/%i, whose published lamp is amber', (spn, fmi) => {
    expect(describeFault(spn, fmi).severity).toBe('warning');
  });

  it('is a warning for FMI 1 on a wheel speed sensor', () => {
    expect(describeFault(789, 1).severity).toBe('warning');
  });
});

describe.each(DANGEROUS_MEASUREMENTS)('$name', ({ spns, criticalFmi }) => {
  it.each(spns)('has an exact entry for every condition FMI of SPN %i', (spn) => {
    const matchedFmis = CONDITION_FMIS.map((fmi) => describeFault(spn, fmi).fmi);

    expect(matchedFmis).toEqual([0, 1, 14, 15, 16, 17, 18, 31]);
  });

  it.each(spns)('is critical at the most severe level of SPN %i', (spn) => {
    expect(describeFault(spn, criticalFmi).severity).toBe('critical');
  });
});

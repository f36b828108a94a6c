import { expandEntry } from '../expandEntry';

const content = {
  severity: 'warning',
  title: 'Title',
  explanation: 'Explanation.',
  advice: 'Advice.',
} as const;

describe('expandEntry', () => {
  it('returns a description for each FMI of each SPN', () => {
    expect(expandEntry({ spns: [117, 118], fmis: [0, 16], ...content })).toEqual([
      { spn: 117, fmi: 0, ...content },
      { spn: 117, fmi: 16, ...content },
      { spn: 118, fmi: 0, ...content },
      { spn: 118, fmi: 16, ...content },
    ]);
  });

  it('returns a general description for each SPN when fmis is null', () => {
    expect(expandEntry({ spns: [117, 118], fmis: null, ...content })).toEqual([
      { spn: 117, fmi: null, ...content },
      { spn: 118, fmi: null, ...content },
    ]);
  });
});

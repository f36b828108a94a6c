import { i18n } from '@/i18n';

import { describeFault } from '../describeFault';

describe('describeFault', () => {
  it('returns the entry for the exact pair', () => {
    expect(describeFault(100, 1)).toEqual({
      spn: 100,
      fmi: 1,
      severity: 'critical',
      title: 'Oil pressure is very low',
      explanation:
        'The engine is not getting enough oil. Running it like this can ruin it very quickly.',
      advice:
        'Pull over as soon as it is safe, then shut the engine off. It may lose power or shut itself down first, which makes the steering heavy. Restart only to get out of danger, and call your fleet.',
    });
  });

  it('rates the wiring of the oil pressure sensor as a warning', () => {
    expect(describeFault(100, 3).severity).toBe('warning');
  });

  it('returns the general entry when the pair has no exact entry', () => {
    expect(describeFault(96, 9)).toMatchObject({
      spn: 96,
      fmi: null,
      severity: 'info',
      title: 'Fuel gauge may be wrong',
    });
  });

  it.each([
    [5, 'Too little current is flowing, as with a broken wire or a loose plug.'],
    [9, 'Its updates are arriving late or not at all.'],
    [25, 'The truck reports a kind of failure that has no standard meaning.'],
  ])('appends the meaning of FMI %i to a general explanation', (fmi, expectedSentence) => {
    expect(describeFault(96, fmi).explanation).toBe(
      `The truck is not getting a good reading from the fuel tank. ${expectedSentence}`,
    );
  });

  it('has a sentence for each of the 23 assigned FMIs, plus one for the reserved range', () => {
    const explanations = Array.from(
      { length: 32 },
      (_, fmi) => describeFault(596, fmi).explanation,
    );

    expect(new Set(explanations).size).toBe(24);
  });

  it.each([
    [4096, 0],
    [4364, 18],
  ])('appends no FMI sentence to %i/%i, whose explanation it would contradict', (spn, fmi) => {
    expect(describeFault(spn, fmi).explanation).not.toMatch(/(above|below) normal/);
  });

  it.each([
    [3703, 9, 'Regen block switch fault'],
    [4096, 9, 'DEF gauge may be wrong'],
  ])('describes the missing message %i/%i as a signal fault', (spn, fmi, expectedTitle) => {
    expect(describeFault(spn, fmi).title).toBe(expectedTitle);
  });

  it.each([
    [3610, 0, 'Exhaust is blocked after the filter'],
    [4360, 18, 'DEF catalyst is not getting hot enough'],
  ])('locates %i/%i downstream of the exhaust filter', (spn, fmi, expectedTitle) => {
    expect(describeFault(spn, fmi).title).toBe(expectedTitle);
  });

  it('treats FMI 0 as an exact FMI', () => {
    expect(describeFault(110, 0)).toMatchObject({ fmi: 0, title: 'Engine is overheating' });
  });

  it('describes a manufacturer-specific SPN as an unrecognized warning', () => {
    expect(describeFault(523999, 31)).toMatchObject({
      spn: 523999,
      fmi: 31,
      severity: 'warning',
      title: 'Unrecognized engine fault',
      advice: 'Report this code to your fleet',
    });
  });

  describe('in a locale that translates part of the table', () => {
    beforeEach(() => {
      const entries = {
        96: { general: { title: 'El indicador de diésel puede fallar' } },
        100: { 1: { title: 'Presión de aceite muy baja' } },
      };
      i18n.store({ es: { faultCodes: { entries } } });
      i18n.locale = 'es';
    });

    afterEach(() => {
      i18n.locale = 'en';
    });

    it('uses the translation of an exact entry', () => {
      expect(describeFault(100, 1).title).toBe('Presión de aceite muy baja');
    });

    it('uses the translation of a general entry', () => {
      expect(describeFault(96, 3).title).toBe('El indicador de diésel puede fallar');
    });

    it('uses the English text of an untranslated entry', () => {
      expect(describeFault(110, 0).title).toBe('Engine is overheating');
    });
  });
});

/** Neutral greys, so that the panel is not mistaken for a screen of the app. */
export const panelColors = {
  background: '#1D1D20',
  control: '#34343A',
  selected: '#F2F2F4',
  text: '#F2F2F4',
  textSecondary: '#B0B0BA',
  switchOn: '#3FA877',
  switchOff: '#5C5C66',
};

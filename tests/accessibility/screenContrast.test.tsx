import { screen } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';

import { getContrastRatio } from './contrastRatio';
import { openScreenState, SCREEN_STATES } from './screenStates';

/** Returns the style property of the nearest host element, from `element` up, that sets it. */
function getInheritedColor(element, property) {
  const color =
    typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.[property];
  return color && color !== 'transparent' ? color : getInheritedColor(element.parent, property);
}

function describeText(element) {
  return {
    text: element.children.filter((child) => typeof child === 'string').join(''),
    color: getInheritedColor(element, 'color'),
    backgroundColor: getInheritedColor(element, 'backgroundColor'),
  };
}

describe.each([
  ['light', '#F5F7FB'],
  ['dark', '#0C111C'],
])('on a phone in %s mode', (colorScheme, expectedBackground) => {
  beforeEach(() => jest.mocked(useColorScheme).mockReturnValue(colorScheme));

  it('uses that theme', async () => {
    await openScreenState({ text: 'Pressures' });

    expect(describeText(screen.getByText('Pressures')).backgroundColor).toBe(expectedBackground);
  });

  it.each(SCREEN_STATES)('holds each text of $name to 4.5:1', async (screenState) => {
    await openScreenState(screenState);

    const texts = screen.getAllByText(/\S/).map(describeText);

    expect(
      texts.filter(({ color, backgroundColor }) => getContrastRatio(color, backgroundColor) < 4.5),
    ).toEqual([]);
  });
});

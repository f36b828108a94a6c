import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { openScreenState, SCREEN_STATES } from './screenStates';

function isControl(element) {
  const { type, props } = element;
  // Every pressable host element gets this responder callback.
  const isInteractive = type === 'TextInput' || props.onResponderRelease !== undefined;
  return typeof type === 'string' && isInteractive && !isHiddenFromAccessibility(element);
}

function describeControl({ type, props }) {
  return {
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
  };
}

describe.each(['role', 'label'])('the accessibility %s', (property) => {
  it.each(SCREEN_STATES)('is set on each control of $name', async (screenState) => {
    await openScreenState(screenState);

    const controls = screen.root.findAll(isControl).map(describeControl);

    expect(controls).not.toEqual([]);
    expect(controls.filter((control) => !control[property])).toEqual([]);
  });
});

import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { Button, TextField } from '..';

describe('Button', () => {
  it.each([
    [1, {}],
    [0, { isLoading: true }],
    [0, { isDisabled: true }],
  ])('reports %d presses with the props %j', async (pressCount, props) => {
    const onPress = jest.fn();
    await renderAsync(<Button label="Save" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(pressCount);
  });
});

describe('TextField', () => {
  it('shows its error as an alert', async () => {
    await renderAsync(<TextField label="Username" error="Enter your username" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your username');
  });

  it('masks a password', async () => {
    await renderAsync(<TextField label="Password" isPassword />);

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  it('unmasks a password on Show password', async () => {
    await renderAsync(<TextField label="Password" isPassword />);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

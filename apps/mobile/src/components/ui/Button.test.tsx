import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test('a press calls onPress', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a pending button ignores a press', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" pending onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

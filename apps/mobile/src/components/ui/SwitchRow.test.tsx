import { render, screen, userEvent } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

test('pressing the row inverts the value', async () => {
  const onValueChange = jest.fn();
  render(<SwitchRow title="Comments" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Comments', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

import { render, screen, userEvent } from '@testing-library/react-native';

import { LimitNotice } from './LimitNotice';

test('a Free user is offered Premium', async () => {
  const onUpgrade = jest.fn();
  render(<LimitNotice limitType="analyses" plan="free" onUpgrade={onUpgrade} />);

  await userEvent.press(screen.getByRole('button', { name: 'Get more with Premium' }));

  expect(onUpgrade).toHaveBeenCalledTimes(1);
});

test('a Premium user is not offered Premium', () => {
  render(<LimitNotice limitType="aiPosts" plan="premium" onUpgrade={jest.fn()} />);

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

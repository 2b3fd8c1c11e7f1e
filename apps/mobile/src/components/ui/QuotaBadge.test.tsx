import { render, screen } from '@testing-library/react-native';

import { QuotaBadge } from './QuotaBadge';

test('the badge shows the remaining count', () => {
  render(<QuotaBadge usage={{ usedCount: 2, dailyLimit: 5 }} />);

  expect(screen.getByText('3/5 today')).toBeOnTheScreen();
});

test('the remaining count is zero when usedCount exceeds dailyLimit', () => {
  render(<QuotaBadge usage={{ usedCount: 40, dailyLimit: 5 }} />);

  expect(screen.getByText('0/5 today')).toBeOnTheScreen();
});

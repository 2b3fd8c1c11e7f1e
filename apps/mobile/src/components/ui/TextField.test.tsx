import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

test('the counter shows the code points of the trimmed value', () => {
  render(<TextField label="Note" value=" ok 🥦 " maxCharacters={300} />);

  expect(screen.getByText('4/300')).toBeOnTheScreen();
});

test('an error replaces the hint', () => {
  render(<TextField label="Handle" hint="Letters only" error="Too short" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
  expect(screen.queryByText('Letters only')).not.toBeOnTheScreen();
});

test('an error is announced to the screen reader', () => {
  render(<TextField label="Handle" error="Too short" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too short');
});

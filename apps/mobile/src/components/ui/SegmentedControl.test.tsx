import { render, screen, userEvent } from '@testing-library/react-native';

import { SegmentedControl } from './SegmentedControl';

const options = [
  { value: 0, label: 'None' },
  { value: 1, label: 'Mild' },
];

test('only the option that equals value is checked', () => {
  render(<SegmentedControl label="Bloating" options={options} value={0} onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('None');
});

test('pressing an option passes its value to onChange', async () => {
  const onChange = jest.fn();
  render(<SegmentedControl label="Bloating" options={options} value={null} onChange={onChange} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Mild' }));

  expect(onChange).toHaveBeenCalledWith(1);
});

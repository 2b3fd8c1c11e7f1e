import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const onLayout = jest.fn();

/** Returns the function through which the platform reports the cell's layout. */
function renderCell(): () => void {
  render(<ListCell aria-label="Row" index={0} onLayout={onLayout} />);
  return screen.getByLabelText('Row').props.onLayout;
}

test('a mounted cell forwards its layout event', () => {
  const emitLayout = renderCell();

  emitLayout();

  expect(onLayout).toHaveBeenCalledTimes(1);
});

test('a removed cell drops its layout event', () => {
  const emitLayout = renderCell();
  screen.unmount();

  emitLayout();

  expect(onLayout).not.toHaveBeenCalled();
});

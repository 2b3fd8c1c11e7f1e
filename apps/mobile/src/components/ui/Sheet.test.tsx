import { act, fireEvent, renderAsync, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

function SheetOwner({ afterClose }: { afterClose?: () => void }) {
  const sheet = useSheet();

  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <Sheet {...sheet.props} title={sheet.isOpen ? 'Options' : undefined}>
        <Button label="Done" onPress={() => sheet.close(afterClose)} />
      </Sheet>
    </>
  );
}

async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
}

async function renderOpenSheet(afterClose?: () => void) {
  await renderAsync(<SheetOwner afterClose={afterClose} />);
  await pressButton('Open');
}

async function finishAnimation() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pressing the backdrop closes the sheet', async () => {
  await renderOpenSheet();

  await pressButton('Dismiss');
  await finishAnimation();

  expect(screen.queryByText('Options')).not.toBeOnTheScreen();
});

test("Android's back button closes the sheet", async () => {
  await renderOpenSheet();

  fireEvent(screen.getByText('Options'), 'requestClose');
  await finishAnimation();

  expect(screen.queryByText('Options')).not.toBeOnTheScreen();
});

test('afterClose runs only once the close animation has finished', async () => {
  const afterClose = jest.fn();
  await renderOpenSheet(afterClose);

  await pressButton('Done');
  const callCountDuringAnimation = afterClose.mock.calls.length;
  await finishAnimation();

  expect(callCountDuringAnimation).toBe(0);
  expect(afterClose).toHaveBeenCalledTimes(1);
});

test('the last visible content stays during the close animation', async () => {
  await renderOpenSheet();

  await pressButton('Done');

  expect(screen.getByText('Options')).toBeOnTheScreen();
});

test('a sheet reopened during its close animation ends up open', async () => {
  await renderOpenSheet();

  await pressButton('Done');
  await pressButton('Open');
  await finishAnimation();

  expect(screen.getByText('Options')).toBeOnTheScreen();
});

test("VoiceOver's escape gesture closes the sheet", async () => {
  await renderOpenSheet();

  fireEvent(screen.getByText('Options'), 'accessibilityEscape');
  await finishAnimation();

  expect(screen.queryByText('Options')).not.toBeOnTheScreen();
});

describe('a sheet that is requested while another is open', () => {
  function TwoSheets({ isSecondVisible }: { isSecondVisible: boolean }) {
    return (
      <>
        <SheetOwner />
        <Sheet visible={isSecondVisible} onClose={jest.fn()} title="Record">
          {null}
        </Sheet>
      </>
    );
  }

  beforeEach(async () => {
    await renderAsync(<TwoSheets isSecondVisible={false} />);
    await pressButton('Open');
    await screen.rerenderAsync(<TwoSheets isSecondVisible />);
    await finishAnimation();
  });

  test('is not presented', () => {
    expect(screen.queryByText('Record')).not.toBeOnTheScreen();
  });

  test('is presented once the other has closed', async () => {
    await pressButton('Done');
    await finishAnimation();

    expect(await screen.findByText('Record')).toBeOnTheScreen();
  });
});

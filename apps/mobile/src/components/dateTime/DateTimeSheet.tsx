import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/services';

interface DateTimeSheetProps extends Omit<DateTimePickerProps, 'mode' | 'maximumDate'> {
  renderInput: (value: Date, onChange: (value: Date) => void) => ReactNode;
}

/** Presents an inline date and time input as a modal picker. */
export function DateTimeSheet({ title, initialValue, onClose, renderInput }: DateTimeSheetProps) {
  const [value, setValue] = useState(initialValue);
  const [status, setStatus] = useState<'open' | 'confirmed' | 'canceled'>('open');

  return (
    <Sheet
      title={title}
      visible={status === 'open'}
      onClose={() => setStatus('canceled')}
      onClosed={() => onClose(status === 'confirmed' ? value : null)}
      footer={<Button label="Done" onPress={() => setStatus('confirmed')} />}
    >
      {renderInput(value, setValue)}
    </Sheet>
  );
}

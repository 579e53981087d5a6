import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import type { DateTimePickerProps } from './Services';

interface PickerSheetProps extends DateTimePickerProps {
  children(draft: Date, setDraft: (draft: Date) => void): ReactNode;
}

/** A sheet around an inline picker. The picked value is a draft until "Done". */
export function PickerSheet({
  title,
  isVisible,
  value,
  minimumDate,
  onConfirm,
  onCancel,
  children,
}: PickerSheetProps): ReactElement {
  const [changedValue, setChangedValue] = useState<Date | null>(null);
  const pickedValue = changedValue ?? value;
  const draft = minimumDate && pickedValue < minimumDate ? minimumDate : pickedValue;
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      onDismissed={() => setChangedValue(null)}
      footer={
        <>
          <Button label="Done" onPress={() => onConfirm(draft)} />
          <Button label="Cancel" variant="ghost" onPress={onCancel} />
        </>
      }
    >
      {children(draft, setChangedValue)}
    </Sheet>
  );
}

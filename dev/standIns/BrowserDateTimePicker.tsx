import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import { PickerSheet } from '@/lib/device/PickerSheet';
import type { DateTimePickerProps } from '@/lib/device/Services';
import { usePalette, useThemeName } from '@/ui/theme';
import { FONTS, RADII } from '@/ui/tokens';

const INPUTS = {
  date: { label: 'Date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Time', pattern: 'HH:mm' },
};

/** The browser's own date or time input, in the sheet that iOS uses. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate } = props;
  const { label, pattern } = INPUTS[mode];
  const palette = usePalette();
  const colorScheme = useThemeName();
  return (
    <PickerSheet {...props}>
      {(_draft, setDraft) => (
        <input
          type={mode}
          aria-label={label}
          defaultValue={format(value, pattern)}
          min={minimumDate && format(minimumDate, pattern)}
          onChange={(event) => {
            const date = parse(event.target.value, pattern, value);
            if (isValid(date)) setDraft(date);
          }}
          style={{
            colorScheme,
            height: 88,
            padding: '0 20px',
            border: `1px solid ${palette.border}`,
            borderRadius: RADII.card,
            outlineColor: palette.accent,
            background: palette.surface,
            color: palette.text,
            font: `26px ${FONTS.semibold}`,
            textAlign: 'center',
          }}
        />
      )}
    </PickerSheet>
  );
}

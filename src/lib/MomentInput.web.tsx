/** The browser's own date or time input. */
import { corner, palette, space, TOUCH_SIZE, typeface, typeSize } from '@/theme/tokens';

import type { MomentInputProps } from './MomentInput';

export const MomentInput = ({ mode, name, value, onChange, onSubmit }: MomentInputProps) => (
  <input
    type={mode}
    aria-label={name}
    value={value}
    max={mode === 'date' ? '9999-12-31' : undefined}
    onChange={(event) => onChange(event.target.value)}
    onKeyDown={(event) => {
      if (event.key !== 'Enter') return;
      // Otherwise the same key press would activate the button that gets the focus back.
      event.preventDefault();
      onSubmit(value);
    }}
    style={style}
  />
);

const style = {
  minHeight: TOUCH_SIZE,
  padding: `0 ${space.lg}px`,
  border: 0,
  borderRadius: corner.md,
  background: palette.control,
  color: palette.text,
  fontFamily: typeface.regular,
  fontSize: typeSize.md,
};

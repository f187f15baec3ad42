import { NumberBadge } from '../NumberBadge';
import { PinHalo } from './PinHalo';

export const NUMBERED_PIN_SIZE = 25;

interface NumberedPinProps {
  number: number;
  color: string;
  isSelected?: boolean;
}

export function NumberedPin({ number, color, isSelected = false }: NumberedPinProps) {
  return (
    <PinHalo color={isSelected ? color : undefined}>
      <NumberBadge number={number} color={color} size={isSelected ? 36 : NUMBERED_PIN_SIZE} />
    </PinHalo>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onSelect(): void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      titleWeight="semibold"
      onPress={onSelect}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'controlOutline'}
        />
      }
    />
  );
}

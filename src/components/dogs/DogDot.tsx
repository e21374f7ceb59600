import type { ReactElement } from 'react';
import { View } from 'react-native';

interface DogDotProps {
  color: string;
  size?: number;
  isHollow?: boolean;
}

export function DogDot({ color, size = 12, isHollow = false }: DogDotProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  const paint = isHollow ? { borderWidth: 1.5, borderColor: color } : { backgroundColor: color };
  return <View style={[shape, paint]} />;
}

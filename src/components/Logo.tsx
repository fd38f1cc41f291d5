import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import mark from '../../assets/mark.png';

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  return (
    <Image source={mark} accessibilityLabel="Tuckaway" style={{ width: size, height: size }} />
  );
}

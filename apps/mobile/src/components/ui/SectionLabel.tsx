import type { TextProps } from 'react-native';

import { AppText } from './AppText';

export function SectionLabel(textProps: TextProps) {
  return <AppText role="heading" variant="label" {...textProps} />;
}

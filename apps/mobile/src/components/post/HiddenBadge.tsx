import type { StyleProp, ViewStyle } from 'react-native';

import { Badge } from '@/components/ui/Badge';

export function HiddenBadge({ style }: { style?: StyleProp<ViewStyle> }) {
  return <Badge label="Hidden" icon="eyeClosed" tone="warning" style={style} />;
}

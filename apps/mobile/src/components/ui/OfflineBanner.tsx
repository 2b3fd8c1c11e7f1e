import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Notice } from './Notice';

export function OfflineBanner({ message = 'New entries sync later.' }: { message?: string }) {
  return <Notice icon="offline" message={`You're offline. ${message}`} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginTop: spacing.sm, marginBottom: spacing.xs },
});

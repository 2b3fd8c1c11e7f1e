import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import type { SyncState } from '@/state/sync-queue/types';
import { radius, spacing } from '@/theme';

import { RejectionPanel } from './RejectionPanel';

const IMAGE_SIZE = 72;
const PENDING_LABEL = 'Waiting to sync';

interface EntryCardProps {
  entry: { id: string } & SyncState;
  /** Must fill its parent. */
  image: ReactNode;
  caption: string;
  title: string;
  /** Short phrases. Lines break only between them. */
  details: string[];
  note?: string | null;
  isPrivate?: boolean;
  onPress: () => void;
  onEdit: () => void;
}

export function EntryCard(props: EntryCardProps) {
  const { entry, image, caption, title, details, note, isPrivate, onPress, onEdit } = props;
  const isPending = entry.syncStatus === 'pending';
  const label = [title, caption, ...details, note, isPending && PENDING_LABEL]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <PressableScale aria-label={label} onPress={onPress} style={styles.row}>
        <View style={styles.image}>{image}</View>
        <View style={styles.text}>
          <View style={styles.caption}>
            {isPrivate && <Icon name="lock" size={13} color="gutData" strokeWidth={2} />}
            <AppText
              variant={isPrivate ? 'captionStrong' : 'caption'}
              color={isPrivate ? 'gutData' : 'textTertiary'}
              style={styles.captionText}
            >
              {caption}
            </AppText>
          </View>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <View style={styles.details}>
            {details.map((detail, index) => (
              <AppText key={detail} variant="bodySmall">
                {index < details.length - 1 ? `${detail} ·` : detail}
              </AppText>
            ))}
          </View>
          {note ? (
            <AppText variant="bodySmall" numberOfLines={2}>
              {note}
            </AppText>
          ) : null}
        </View>
        {isPending ? (
          <Icon name="sync" size={20} color="warning" />
        ) : (
          <Icon name="chevronRight" size={20} color="textTertiary" />
        )}
      </PressableScale>
      {entry.rejectionCode !== null && (
        <RejectionPanel entryId={entry.id} rejectionCode={entry.rejectionCode} onEdit={onEdit} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.xs },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radius.tile, overflow: 'hidden' },
  text: { flex: 1, gap: 1, paddingLeft: spacing.sm },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  captionText: { flexShrink: 1 },
});

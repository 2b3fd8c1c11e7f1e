import { StyleSheet, View } from 'react-native';

import type { ModerationAction } from '@/api/contentReports';
import type { ContentReport } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Skeleton } from '@/components/ui/Skeleton';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/theme';

import { ReportedContent } from './ReportedContent';
import { REASON_LABELS, TARGET_NAMES } from './reportLabels';

const TARGET_ICONS = { post: 'image', comment: 'comment', user: 'user' } as const;

interface ContentReportCardProps {
  report: ContentReport;
  pendingAction: ModerationAction | null;
  onDismiss: () => void;
  onHide: () => void;
}

export function ContentReportCard({
  report,
  pendingAction,
  onDismiss,
  onHide,
}: ContentReportCardProps) {
  const isOnline = useIsOnline();
  const elapsedTime = useElapsedTime(report.createdAt);
  const targetName = TARGET_NAMES[report.targetType];
  const targetLabel = `@${report.target.user.handle}'s ${targetName}`;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={TARGET_ICONS[report.targetType]} tone="warning" />
        <View style={styles.fill}>
          <AppText role="heading" variant="bodyStrong">
            {REASON_LABELS[report.reason]}
          </AppText>
          <AppText variant="caption">
            Reported {targetName} · {elapsedTime}
          </AppText>
        </View>
      </View>
      <ReportedContent report={report} />
      {report.note ? (
        <View style={styles.note}>
          <AppText variant="label">{"Reporter's note"}</AppText>
          <AppText variant="bodySmall">{report.note}</AppText>
        </View>
      ) : null}
      <View style={styles.row}>
        <Button
          label="Dismiss"
          aria-label={`Dismiss the report on ${targetLabel}`}
          variant="secondary"
          size="compact"
          pending={pendingAction === 'dismiss'}
          disabled={!isOnline || pendingAction !== null}
          onPress={onDismiss}
          style={styles.fill}
        />
        <Button
          label="Hide"
          aria-label={`Hide ${targetLabel}`}
          icon="eyeClosed"
          size="compact"
          pending={pendingAction === 'hide'}
          disabled={!isOnline || pendingAction !== null}
          onPress={onHide}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

export function ContentReportCardSkeleton() {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Skeleton width={44} height={44} radius={radius.tile} />
        <Skeleton width={150} height={20} />
      </View>
      <Skeleton height={112} radius={radius.tile} />
      <Skeleton height={MIN_TOUCH_TARGET} radius={radius.round} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  note: { gap: 2 },
});

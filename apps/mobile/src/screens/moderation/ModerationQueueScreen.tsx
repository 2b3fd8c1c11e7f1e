import { StyleSheet } from 'react-native';

import {
  type ModerationAction,
  useCloseContentReport,
  useModerationQueueQuery,
} from '@/api/contentReports';
import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import type { ContentReport } from '@/api/generated';
import { hasResults } from '@/api/pagination';
import {
  ContentReportCard,
  ContentReportCardSkeleton,
} from '@/components/moderation/ContentReportCard';
import { TARGET_NAMES } from '@/components/moderation/reportLabels';
import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';
import { type TargetSheetProps, useTargetSheet } from '@/components/ui/useTargetSheet';
import { spacing } from '@/theme';

export function ModerationQueueScreen() {
  const query = useModerationQueueQuery();
  const closeReport = useCloseContentReport();
  const hideConfirmation = useTargetSheet<ContentReport>();
  const hasReports = hasResults(query.data);

  async function applyAction(report: ContentReport, action: ModerationAction) {
    try {
      await closeReport.mutateAsync({ report, action });
      showSuccessToast(
        action === 'hide' ? `The ${TARGET_NAMES[report.targetType]} is hidden` : 'Report dismissed',
      );
    } catch (error) {
      showErrorToast(
        hasErrorCode(error, 'not_found')
          ? 'That was already deleted or reviewed.'
          : getErrorMessage(error),
      );
    }
  }

  function getPendingAction({ targetId }: ContentReport): ModerationAction | null {
    const isPending = closeReport.isPending && closeReport.variables.report.targetId === targetId;
    return isPending ? closeReport.variables.action : null;
  }

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="Moderation queue" />}
      offlineMessage="Connect to moderate."
    >
      <PagedList
        query={query}
        keyExtractor={(report) => report.id}
        renderItem={({ item: report }) => (
          <ContentReportCard
            report={report}
            pendingAction={getPendingAction(report)}
            onDismiss={() => void applyAction(report, 'dismiss')}
            onHide={() => hideConfirmation.open(report)}
          />
        )}
        ListHeaderComponent={
          hasReports ? (
            <AppText variant="bodySmall" style={styles.description}>
              Oldest first. Your choice closes every report on the same post, comment or account.
            </AppText>
          ) : null
        }
        skeleton={
          <>
            <ContentReportCardSkeleton />
            <ContentReportCardSkeleton />
          </>
        }
        emptyState={
          <StateView mascot="success" title="All clear" message="No reports are waiting." />
        }
      />
      <HideConfirmationSheet
        {...hideConfirmation.props}
        onConfirm={(report) => void applyAction(report, 'hide')}
      />
    </Screen>
  );
}

interface HideConfirmationSheetProps extends TargetSheetProps<ContentReport> {
  onConfirm: (report: ContentReport) => void;
}

function HideConfirmationSheet({
  target: report,
  onConfirm,
  ...sheetProps
}: HideConfirmationSheetProps) {
  if (!report) return null;

  const targetName = TARGET_NAMES[report.targetType];
  const hiddenContent = report.targetType === 'user' ? 'their profile, posts and comments' : 'it';

  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Hide this ${targetName}?`}
      message={`Only @${report.target.user.handle} will see ${hiddenContent}, marked as hidden. You can't undo this.`}
      confirmLabel={`Hide ${targetName}`}
      destructive
      onConfirm={() => onConfirm(report)}
    />
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: spacing.md },
});

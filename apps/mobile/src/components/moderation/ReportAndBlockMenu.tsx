import type { ReportTargetType, UserSummary } from '@/api/generated';
import { BlockUserSheet } from '@/components/people/BlockUserSheet';
import { ActionMenuSheet, type MenuAction } from '@/components/ui/ActionMenuSheet';
import { useSheet } from '@/components/ui/useSheet';

import { ContentReportSheet } from './ContentReportSheet';
import { TARGET_NAMES } from './reportLabels';

interface ReportAndBlockMenuProps {
  visible: boolean;
  onClose: () => void;
  targetType: ReportTargetType;
  targetId: string;
  /** The target itself, or its author. */
  user: UserSummary;
  /** Listed above Report and Block. */
  actions?: MenuAction[];
  onBlocked?: () => void;
}

/** The options menu of another user's profile, post or comment. */
export function ReportAndBlockMenu({
  targetType,
  targetId,
  user,
  actions = [],
  onBlocked,
  ...sheetProps
}: ReportAndBlockMenuProps) {
  const reportSheet = useSheet();
  const blockSheet = useSheet();

  const reportAction: MenuAction = {
    label: `Report ${TARGET_NAMES[targetType]}`,
    icon: 'flag',
    requiresConnection: true,
    onPress: reportSheet.open,
  };
  const blockAction: MenuAction = {
    label: `Block @${user.handle}`,
    icon: 'block',
    destructive: true,
    requiresConnection: true,
    onPress: blockSheet.open,
  };

  return (
    <>
      <ActionMenuSheet {...sheetProps} actions={[...actions, reportAction, blockAction]} />
      <ContentReportSheet
        key={targetId}
        {...reportSheet.props}
        targetType={targetType}
        targetId={targetId}
        user={user}
        onBlocked={onBlocked}
      />
      <BlockUserSheet {...blockSheet.props} user={user} onBlocked={onBlocked} />
    </>
  );
}

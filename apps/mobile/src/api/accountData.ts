import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/services';
import { endSession, getSession, isSignedInAs } from '@/state/sessionStore';
import { toLocalDate } from '@/utils/dates';

import { useCurrentUser, useEraseLocalAccount } from './account';
import { deleteAccount, exportAccount } from './generated';

/** Downloads the export and opens the share sheet. Dismissing the sheet counts as success. */
export function useShareExport() {
  const { sharing } = useServices();
  const userId = useCurrentUser().id;

  return useMutation({
    mutationFn: async () => {
      const accountExport = await exportAccount({ userId });
      // The user can sign out during the download.
      if (isSignedInAs(userId)) {
        await sharing.shareFile({
          fileName: `bellyleaf-export-${toLocalDate()}.json`,
          mimeType: 'application/json',
          content: JSON.stringify(accountExport, null, 2),
        });
      }
    },
  });
}

export function useDeleteAccount() {
  const eraseLocalAccount = useEraseLocalAccount();
  const userId = useCurrentUser().id;

  return useMutation({
    mutationFn: async (handle: string) => {
      await deleteAccount({ handle }, { userId });
      endSession();
    },
    // When the response is lost, the server's closing of the socket still ends the session.
    onSettled: async () => {
      if (!getSession()) {
        await eraseLocalAccount();
      }
    },
  });
}

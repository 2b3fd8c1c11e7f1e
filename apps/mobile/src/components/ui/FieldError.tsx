import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <AppText role="alert" variant="bodySmall" color="error">
      {message}
    </AppText>
  );
}

import { AppText } from './AppText';
import { useErrorAnnouncement } from './useErrorAnnouncement';

export function ErrorText({ message }) {
  useErrorAnnouncement(message);
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}

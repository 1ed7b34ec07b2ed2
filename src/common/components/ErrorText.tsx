import type { ReactElement } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Text from './Text';

export default function ErrorText({
  message
}: {
  message: string | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" tone="danger">
      {message}
    </Text>
  );
}

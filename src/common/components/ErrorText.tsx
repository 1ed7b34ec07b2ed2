import type { ReactElement } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Text from './Text';

export default function ErrorText({
  message,
  className = ''
}: {
  message: string | undefined;
  className?: string;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" tone="danger" className={className}>
      {message}
    </Text>
  );
}

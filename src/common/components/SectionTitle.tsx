import type { ReactElement } from 'react';
import Text from './Text';

/** Heads the cards or rows beneath it, in line with their content. */
export default function SectionTitle({
  children
}: {
  children: string;
}): ReactElement {
  return (
    <Text variant="label" tone="muted" level={2} className="pl-4 pt-2">
      {children}
    </Text>
  );
}

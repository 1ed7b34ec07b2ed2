import type { ReactElement, ReactNode } from 'react';
import { SheetProvider } from '../contexts/SheetContext';
import { ToastProvider } from '../contexts/ToastContext';

/** Sheets above the children, and toasts above both. */
export default function Overlays({
  children
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ToastProvider>
      <SheetProvider>{children}</SheetProvider>
    </ToastProvider>
  );
}

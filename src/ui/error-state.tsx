import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollingEmptyState, type EmptyStateProps } from './empty-state';

interface ErrorStateProps extends Partial<EmptyStateProps> {
  /** What went wrong, in the user's words. */
  title: string;
  /** Adds the Retry button. Pass `action` instead where retrying cannot help. */
  onRetry?: () => void;
}

export function ErrorState({ onRetry, ...stateProps }: ErrorStateProps): ReactNode {
  const retryAction = onRetry && { label: 'Retry', icon: RotateCw, onPress: onRetry };
  return (
    <ScrollingEmptyState icon={TriangleAlert} tone="warning" sideIcons={null} action={retryAction} {...stateProps} />
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollPage } from '../ui/ScrollPage';

export function CrashFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <Screen>
      <ScrollPage>
        <EmptyState
          icon={TriangleAlert}
          title="This screen ran into a problem"
          message="Your topics and takes are safe."
        >
          <Button label="Back to topics" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollPage>
    </Screen>
  );
}

import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { Centered, ScrollContent } from '../../components/Screen';
import { restartApp } from '../../store/launch';

function CrashScreen(): ReactElement {
  return (
    <View style={[layout.fill, { paddingTop: useSafeAreaInsets().top }]}>
      <ScrollContent>
        <Centered>
          <EmptyState
            tone="warning"
            icon="alert-circle-outline"
            title="Something went wrong"
            message="Fairstar hit a problem and had to stop. Your history and alerts are safe."
          >
            <Button label="Restart" icon="restart" onPress={restartApp} />
          </EmptyState>
        </Centered>
      </ScrollContent>
    </View>
  );
}

interface CrashBoundaryProps {
  onCrash: () => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(): void {
    this.props.onCrash();
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? <CrashScreen /> : this.props.children;
  }
}

import { Component, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '../components/content/Text';
import { Button } from '../components/controls/Button';
import { ClearNumbersButton } from '../components/controls/ClearNumbersButton';
import { useAppStore } from '../contexts/StoreContext';
import { SIZE, SPACE } from '../services/theme';
import { Screen } from './Screen';

function CrashScreen({ onBack }: { onBack(): void }) {
  const store = useAppStore();
  const back = () => {
    // The tab that failed would be the one to reopen.
    store.changeSettings({ lastTab: 'rolling' });
    onBack();
  };
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.body}>
        <Text role="heading" variant="title">
          Something went wrong
        </Text>
        <Text role="alert">
          Your numbers, fittings and cut list are still saved. If this keeps happening, clear the
          saved numbers.
        </Text>
        <ClearNumbersButton onCleared={back} />
        <Button testID="recover" kind="primary" label="Back to the calculator" onPress={back} />
      </ScrollView>
    </Screen>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    return this.state.failed ? (
      <CrashScreen onBack={() => this.setState({ failed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    alignSelf: 'center',
    maxWidth: SIZE.column,
    gap: SPACE.md,
    padding: SPACE.sm,
  },
});

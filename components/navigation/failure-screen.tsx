import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MessageView, type MessageViewProps } from '@/components/design-system';

/** Replaces the whole app, navigation included, after a failure. */
export function FailureScreen(props: Omit<MessageViewProps, 'icon' | 'tone'>): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <MessageView icon="alert-circle-outline" tone="danger" {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });

import { useState, type PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { createStylesHook, radii, spacing } from '@/theme';
import { Card, Text, ToggleRow } from '@/ui';
import type { FakeApi } from './fakeApi';

const SLOW_LATENCY_MS = 2000;

/** The switches of the fake API, behind a tab at the edge of the screen. */
export function FakeApiPanel({ fakeApi, children }: PropsWithChildren<{ fakeApi: FakeApi }>) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const switches = useStore(fakeApi.switches);
  const setSwitches = fakeApi.switches.setState;
  return (
    <View style={styles.root}>
      {children}
      <View style={styles.panel}>
        <Pressable role="button" onPress={() => setIsOpen(!isOpen)} style={styles.tab}>
          <Text variant="captionStrong" color="warning">
            Fake API
          </Text>
        </Pressable>
        {isOpen && (
          <Card isFlush style={styles.card}>
            <ToggleRow
              title="Offline"
              isOn={switches.isOffline}
              onChange={(isOffline) => setSwitches({ isOffline })}
            />
            <ToggleRow
              title="2 s latency"
              isOn={switches.latencyMs > 0}
              onChange={(isSlow) => setSwitches({ latencyMs: isSlow ? SLOW_LATENCY_MS : 0 })}
            />
            <ToggleRow
              title="Answer 401"
              isOn={switches.isUnauthorized}
              onChange={(isUnauthorized) => setSwitches({ isUnauthorized })}
            />
            <ToggleRow
              title="Answer 409"
              subtitle="Another device saves the bio or takes the handle first"
              isOn={switches.isConflicting}
              onChange={(isConflicting) => setSwitches({ isConflicting })}
            />
          </Card>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1 },
  panel: {
    position: 'absolute',
    top: '40%',
    right: 0,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  tab: { padding: spacing.sm, borderRadius: radii.small, backgroundColor: colors.warningContainer },
  card: { width: 280 },
}));

import { router } from 'expo-router';
import { TabList, Tabs, TabSlot, TabTrigger, type TabTriggerSlotProps } from 'expo-router/ui';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Screen } from '@/components/shell/Screen';
import { themed } from '@/components/theme/theme';
import { ROW_HEIGHT, SPACE } from '@/components/theme/tokens';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

export function LibraryLayout(): ReactNode {
  const styles = useStyles();
  return (
    <Screen title="Library">
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.fill}>
          Library
        </Text>
        <IconButton
          label="Settings"
          icon="settings-outline"
          variant="plain"
          style={styles.settings}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <Tabs style={styles.fill}>
        <TabSlot style={styles.fill} />
        <TabList role="tablist" style={styles.tabs}>
          <TabTrigger name="patterns" href="/" asChild>
            <Tab label="Patterns" icon="stats-chart" />
          </TabTrigger>
          <TabTrigger name="sequences" href="/sequences" asChild>
            <Tab label="Sequences" icon="list" />
          </TabTrigger>
        </TabList>
      </Tabs>
    </Screen>
  );
}

interface TabProps extends TabTriggerSlotProps {
  readonly label: string;
  readonly icon: IconName;
}

function Tab({ label, icon, isFocused, onPress }: TabProps): ReactNode {
  const styles = useStyles();
  const tone = isFocused ? 'action' : 'secondary';
  return (
    <Pressable role="tab" aria-selected={isFocused} style={styles.tab} onPress={onPress}>
      <Icon name={icon} tone={tone} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = themed((palette) => ({
  fill: { flex: 1 },
  header: { minHeight: 64, flexDirection: 'row', alignItems: 'center' },
  settings: { marginRight: -SPACE.s },
  tabs: { borderTopWidth: 1, borderColor: palette.line },
  tab: { flex: 1, minHeight: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

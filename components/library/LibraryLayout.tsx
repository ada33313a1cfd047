import { router } from 'expo-router';
import { TabList, Tabs, TabSlot, TabTrigger, useTabTrigger } from 'expo-router/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNewRecord } from '@/components/editing/useNewRecord';
import { useIsCramped, useIsLandscape } from '@/components/hooks/room';
import { ImportSheet } from '@/components/importing/ImportSheet';
import { useImport } from '@/components/importing/useImport';
import { openEditor } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { themed } from '@/components/theme/theme';
import { ROW_HEIGHT, SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';

import { TransportRow } from './TransportRow';

export function LibraryLayout(): ReactNode {
  const styles = useStyles();
  const landscape = useIsLandscape();
  const cramped = useIsCramped();
  const importing = useImport();
  return (
    <Screen title="Library">
      <View style={styles.header}>
        <Text role="heading" variant={cramped ? 'heading' : 'title'} style={styles.fill}>
          Library
        </Text>
        <IconButton
          label="Import from a file"
          icon="download-outline"
          variant="plain"
          onPress={importing.start}
        />
        <IconButton
          label="Settings"
          icon="settings-outline"
          variant="plain"
          style={styles.settings}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <Tabs style={styles.listLast}>
        <TabList role="tablist" style={styles.tabs}>
          <TabTrigger name="patterns" href="/" asChild>
            <Tab name="patterns" label="Patterns" icon="stats-chart" />
          </TabTrigger>
          <TabTrigger name="sequences" href="/sequences" asChild>
            <Tab name="sequences" label="Sequences" icon="list" />
          </TabTrigger>
        </TabList>
        <View style={[styles.listLast, styles.body, landscape && styles.sideBySide]}>
          <View style={[styles.actions, landscape && styles.beside]}>
            <WaysToBegin />
            <TransportRow />
          </View>
          <TabSlot style={styles.fill} />
        </View>
      </Tabs>
      {importing.stage && <ImportSheet stage={importing.stage} onClose={importing.close} />}
    </Screen>
  );
}

function WaysToBegin(): ReactNode {
  const { trigger: sequences } = useTabTrigger({ name: 'sequences' });
  const newRecord = useNewRecord();
  const create = (): void => openEditor(newRecord(sequences?.isFocused ? 'sequence' : 'pattern'));
  const cramped = useIsCramped();

  return (
    <ButtonRow>
      <Button label="Presets" onPress={() => router.navigate('/presets')} />
      <Button label="New" icon={cramped ? undefined : 'add'} variant="primary" onPress={create} />
    </ButtonRow>
  );
}

interface TabProps {
  readonly name: string;
  readonly label: string;
  readonly icon: IconName;
}

function Tab({ name, label, icon }: TabProps): ReactNode {
  const styles = useStyles();
  const { trigger, switchTab } = useTabTrigger({ name });
  const selected = trigger?.isFocused;
  const tone = selected ? 'action' : 'secondary';
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      style={styles.tab}
      onPress={() => switchTab(name, {})}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  fill: { flex: 1 },
  // Keyboards and screen readers reach the tabs, Stop and New without going through a long list.
  listLast: { flex: 1, flexDirection: 'column-reverse' },
  body: { gap: SPACE.s, paddingBottom: SPACE.m },
  sideBySide: { flexDirection: 'row-reverse', gap: SPACE.l },
  actions: { gap: SPACE.s },
  beside: { width: 228, justifyContent: 'flex-end' },
  header: { minHeight: 64, flexDirection: 'row', alignItems: 'center' },
  settings: { marginRight: -SPACE.s },
  tabs: { borderTopWidth: 1, borderColor: palette.line },
  tab: { flex: 1, minHeight: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices, useSettings } from '@/components/hooks/services';
import { Header } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { BpmRow } from '@/components/tempo/BpmRow';
import { CountInRow } from '@/components/tempo/CountInRow';
import { SPACE } from '@/components/theme/tokens';
import { NowPlaying } from '@/components/transport/NowPlaying';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/Choice';
import { Form } from '@/components/ui/Form';
import { LinkRow } from '@/components/ui/LinkRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { SOUNDS, type AudibleAccent, type Sound } from '@/lib/model/beat';
import { capitalised } from '@/lib/text/labels';
import { version } from '@/package.json';

import { Backup } from './Backup';
import { DelaySheet } from './DelaySheet';

const ACCENT_ROWS: readonly (readonly [AudibleAccent, label: string])[] = [
  ['strong', 'Strong'],
  ['normal', 'Normal'],
  ['none', 'No accent'],
];

export function SettingsScreen(): ReactNode {
  const { settings, transport } = useServices();
  const { change } = settings;
  const current = useSettings((all) => all);
  const [settingDelay, setSettingDelay] = useState(false);

  function chooseSound(accent: AudibleAccent, sound: Sound): void {
    change({ soundByAccent: { ...current.soundByAccent, [accent]: sound } });
    void transport.audition(sound, accent);
  }

  return (
    <Screen title="Settings">
      <Header title="Settings" />
      <Form>
        <Card>
          <BpmRow
            label="Default BPM"
            value={current.defaultBpm}
            onChange={(defaultBpm) => change({ defaultBpm })}
          />
          <CountInRow
            value={current.countInBars}
            onChange={(countInBars) => change({ countInBars })}
          />
        </Card>
        <SectionTitle>Click sounds</SectionTitle>
        <Card>
          {ACCENT_ROWS.map(([accent, label]) => (
            <ChoiceRow
              key={accent}
              label={label}
              options={SOUNDS}
              value={current.soundByAccent[accent]}
              textOf={capitalised}
              onChange={(sound) => chooseSound(accent, sound)}
            />
          ))}
        </Card>
        <SectionTitle>While playing</SectionTitle>
        <Card>
          <SwitchRow
            label="Keep screen awake"
            value={current.keepAwake}
            onChange={(keepAwake) => change({ keepAwake })}
          />
          <SwitchRow
            label="Play alongside other apps"
            hint="For practising with a recording"
            value={current.mixWithOthers}
            onChange={(mixWithOthers) => change({ mixWithOthers })}
          />
          <LinkRow
            label="Light and haptic delay"
            value={`${current.lightDelayMs} ms`}
            onPress={() => setSettingDelay(true)}
          />
        </Card>
        <SectionTitle>Backup</SectionTitle>
        <Backup />
        <Text variant="caption" style={styles.about}>
          {`Aksak ${version}\nEverything stays on this device.`}
        </Text>
      </Form>
      <NowPlaying />
      {settingDelay && <DelaySheet onClose={() => setSettingDelay(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { padding: SPACE.xl, textAlign: 'center' } });

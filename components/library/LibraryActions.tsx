import { router } from 'expo-router';
import { useTabTrigger } from 'expo-router/ui';
import type { ReactNode } from 'react';

import { useIsCramped } from '@/components/hooks/useIsCramped';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';

import { useCreate } from './useCreate';

export function LibraryActions(): ReactNode {
  const { trigger: sequences } = useTabTrigger({ name: 'sequences' });
  const create = useCreate(sequences?.isFocused ? 'sequence' : 'pattern');
  const cramped = useIsCramped();

  return (
    <ButtonRow>
      <Button label="Presets" onPress={() => router.navigate('/presets')} />
      <Button label="New" icon={cramped ? undefined : 'add'} variant="primary" onPress={create} />
    </ButtonRow>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NowPlaying } from '@/components/transport/NowPlaying';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import type { RecordKind } from '@/lib/model/record';

import { Header } from './Header';
import { Screen } from './Screen';

export function NotFoundScreen({ kind }: { readonly kind?: RecordKind }): ReactNode {
  return (
    <Screen title="Not found">
      <Header title="Not found" tab={kind} />
      <Message text={kind ? `This ${kind} is not in your library.` : 'This link leads nowhere.'}>
        <Button label="Open the Library" variant="primary" onPress={() => router.dismissTo('/')} />
      </Message>
      <NowPlaying />
    </Screen>
  );
}

import { router, type Href } from 'expo-router';

import type { RecordKind, RecordRef } from '@/lib/model/record';

export function editorRoute({ kind, id }: RecordRef): Href {
  return { pathname: `/${kind}/[id]`, params: { id } };
}

export function openEditor(subject: RecordRef): void {
  router.navigate(editorRoute(subject));
}

/** Opens a pattern over the editor of a sequence, which stays open and keeps playing. */
export function openStepPattern(id: string): void {
  router.navigate({ pathname: '/pattern/[id]', params: { id, within: 'sequence' } });
}

export function openPlayer({ kind, id }: RecordRef): void {
  router.navigate({ pathname: '/player', params: { [kind]: id } });
}

/** A screen that was opened by a link has nothing behind it, and leads to the Library instead. */
export function goBack(tab: RecordKind = 'pattern'): void {
  if (router.canGoBack()) router.back();
  else router.replace(tab === 'pattern' ? '/' : '/sequences');
}

import { createContext, use, useLayoutEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Library } from '@/lib/model/library';
import { isSameRecord, type RecordRef } from '@/lib/model/record';
import type { Settings } from '@/lib/model/settings';
import { EMPTY_PROGRAM, type Program } from '@/lib/timing/program';
import type { Services } from '@/services/createServices';
import { isRunning, type PlaybackState } from '@/services/playback/playbackState';
import type { Drafts } from '@/services/stores/drafts';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The entry point must provide the services');
  return services;
}

export function usePlayback<T>(select: (state: PlaybackState) => T): T {
  return useStore(useServices().transport.state, select);
}

export function useSettings<T>(select: (settings: Settings) => T): T {
  return useStore(useServices().settings.state, select);
}

export function useLibrary<T>(select: (library: Library) => T): T {
  return useStore(useServices().library.state, select);
}

export function useDrafts<T>(select: (drafts: Drafts) => T): T {
  const { drafts } = useServices();
  return useSyncExternalStore(drafts.subscribe, () => select(drafts));
}

/** All edits made while a control is `held` are one Undo. */
export function useOneEdit(held: boolean): void {
  const { drafts } = useServices();
  useLayoutEffect(() => (held ? drafts.asOneEdit() : undefined), [drafts, held]);
}

/** The record as it would play from the top. It is the very program that the sound plays. */
export function useProgram(subject: RecordRef): Program {
  const { programOf } = useServices();
  return useDrafts(() => programOf(subject)) ?? EMPTY_PROGRAM;
}

export function useIsOpen(subject: RecordRef): boolean {
  return useStore(useServices().openMusic.state, (openMusic) =>
    isSameRecord(subject, openMusic.subject),
  );
}

export function useIsPlaying(subject: RecordRef): boolean {
  const isOpen = useIsOpen(subject);
  return usePlayback((state) => isOpen && isRunning(state));
}

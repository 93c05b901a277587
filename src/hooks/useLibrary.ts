import { useStore } from 'zustand';
import { findTopicData } from '../storage/queries';
import type { Library, TopicData } from '../types/library';
import { useServices } from './useServices';

/** `select` must return a stable reference or a primitive. */
export function useLibrary<T>(select: (library: Library) => T): T {
  return useStore(useServices().store.state, ({ library }) => select(library));
}

/** Returns undefined once the topic is deleted. */
export function useTopicData(topicId: string): TopicData | undefined {
  return useLibrary(library => findTopicData(library, topicId));
}

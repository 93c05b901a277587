import { useServices } from '../../../hooks/useServices';
import { findItem } from '../../../storage/queries';
import { createItemProgram } from '../items/itemTab';
import {
  selectItem,
  useSelectionStore,
  useTabNavigation,
} from '../topicSelection';

/** Returns a function that shows and plays a new exemplar, unless the learner has moved on. */
export function useOpenExemplar(topicId: string): (exemplarId: string) => void {
  const { store, playback, recording } = useServices();
  const selectionStore = useSelectionStore();
  const navigation = useTabNavigation();
  return id => {
    const exemplar = findItem(store.getLibrary(), { topicId, id });
    selectItem(selectionStore, 'exemplars', id);
    const { tab } = selectionStore.getState();
    const isWaiting =
      navigation.isFocused() && recording.state.getState().status === 'idle';
    // Comparison shows the new exemplar where the learner already is.
    if (exemplar && isWaiting && tab !== 'comparison') {
      navigation.navigate('exemplars');
      playback.play(createItemProgram(exemplar));
    }
  };
}

import BookOpen from 'lucide-react-native/icons/book-open';
import Crosshair from 'lucide-react-native/icons/crosshair';
import SquarePlay from 'lucide-react-native/icons/square-play';
import { useMemo } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import {
  getSelectedText,
  startFocus,
  type WordSelection,
} from '../../../services/focus';
import { requireTopicData } from '../../../services/newItems';
import {
  openDictionary,
  prepareVideoSearch,
} from '../../../services/wordLookup';
import { findById } from '../../../storage/queries';
import { findPhraseIpa } from '../../../text/phraseIpa';
import { useDialogs } from '../../../ui/useDialogs';
import { playClip } from '../focus/segmentPrograms';
import { useSelectionStore, useTabNavigation } from '../topicSelection';

interface WordActions {
  /** Cuts the segment, and opens it on the Focus tab with its clip looping. */
  openFocus(selection: WordSelection): void;
  openWordMenu(selection: WordSelection): void;
}

export function useWordActions(): WordActions {
  const services = useServices();
  const runAction = useAction();
  const navigation = useTabNavigation();
  const selectionStore = useSelectionStore();
  const { showMenu } = useDialogs();

  return useMemo(() => {
    async function createAndOpenSegment(
      selection: WordSelection,
    ): Promise<void> {
      const segmentId = await startFocus(services, selection);
      const { segments } = requireTopicData(
        services.store.getLibrary(),
        selection.source.topicId,
      );
      const segment = findById(segments, segmentId);
      if (segment && navigation.isFocused()) {
        selectionStore.setState({ segmentId, wordSelection: null });
        navigation.navigate('focus');
        playClip(services, segment, selectionStore.getState().clipExemplarId);
      }
    }

    async function openVideoSearch(phrase: string): Promise<void> {
      const url = await prepareVideoSearch(services, phrase);
      navigation.navigate('VideoSearch', { url, phrase });
    }

    function openFocus(selection: WordSelection): void {
      runAction(createAndOpenSegment(selection), 'Could not start Focus');
    }

    function openWordMenu(selection: WordSelection): void {
      const phrase = getSelectedText(selection);
      const actions = [
        {
          title: 'Start Focus',
          icon: Crosshair,
          onPress: () => openFocus(selection),
        },
        {
          title: 'Dictionary',
          icon: BookOpen,
          onPress: () =>
            runAction(
              openDictionary(services, phrase),
              'Could not open the dictionary',
            ),
        },
        {
          title: 'Video search',
          icon: SquarePlay,
          onPress: () =>
            runAction(openVideoSearch(phrase), 'Could not open video search'),
        },
      ];
      showMenu({
        title: phrase,
        message: findPhraseIpa(phrase),
        messageVariant: 'ipa',
        actions: actions.map(action => ({ ...action, hasChevron: true })),
      });
    }

    return { openFocus, openWordMenu };
  }, [services, runAction, navigation, selectionStore, showMenu]);
}

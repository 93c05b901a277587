import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { TagPickerSheet } from '../../../components/TagPickerSheet';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { deleteRecords } from '../../../services/deletion';
import { describeError } from '../../../services/errors';
import { exportRecording } from '../../../services/exporting';
import {
  readsOtherText,
  regenerateExemplar,
} from '../../../services/generation';
import { moveItem, renameItem, toggleItemStar } from '../../../services/items';
import { requireTopicData } from '../../../services/newItems';
import { trimWithUndo } from '../../../services/trim/trimRecording';
import { getItemName, isExemplar, listTakes } from '../../../storage/queries';
import type { EncodableFormat } from '../../../types/audio';
import { findInputError, NameSchema } from '../../../types/inputs';
import type { AudioItem } from '../../../types/library';
import type { Exemplar, Recording } from '../../../types/records';
import { useOverlays } from '../../../ui/overlays';
import { useDialogs, type MenuAction } from '../../../ui/useDialogs';

const EXPORT_FORMATS: EncodableFormat[] = ['m4a', 'wav'];

/** Converting a longer take is slow enough that the learner needs to see that it started. */
const SLOW_CONVERSION_MS = 30 * 1000;

interface ItemActions {
  toggleStar(): void;
  moveBy(offset: number): void;
  confirmDelete(): Promise<void>;
  openMenu(): void;
}

export function useItemActions(item: AudioItem): ItemActions {
  const services = useServices();
  const runAction = useAction();
  const { openOverlay } = useOverlays();
  const { showMenu, askConfirmation, promptText } = useDialogs();
  const name = getItemName(item);

  async function submitName(text: string): Promise<string | null> {
    return (
      findInputError(NameSchema, text) ??
      renameItem(services, item, text).then(
        () => null,
        error => describeError(error, 'Could not save the name'),
      )
    );
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete “${name}”?`,
      message: isExemplar(item)
        ? 'Its Focus clips are deleted too.'
        : 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(deleteRecords(services, [item]), 'Could not delete');
    }
  }

  function announceSlowWork(message: string): void {
    if (item.durationMs > SLOW_CONVERSION_MS) {
      services.notices.showInfo(message);
    }
  }

  function listRecordingActions(recording: Recording): MenuAction[] {
    return [
      ...EXPORT_FORMATS.map(format => ({
        title: `Export as ${format}`,
        icon: Share,
        onPress: () => {
          announceSlowWork('Preparing the file…');
          runAction(
            exportRecording(services, recording, format),
            'Could not export the take',
          );
        },
      })),
      {
        title: 'Trim silence',
        icon: Scissors,
        onPress: () => {
          announceSlowWork('Trimming…');
          runAction(
            trimWithUndo(services, recording),
            'Could not trim the take',
          );
        },
      },
    ];
  }

  function listExemplarActions(exemplar: Exemplar): MenuAction[] {
    const library = services.store.getLibrary();
    const { topic } = requireTopicData(library, exemplar.topicId);
    const regenerate = {
      title: 'Regenerate from the topic text',
      icon: RefreshCw,
      onPress: () =>
        runAction(
          regenerateExemplar(services, exemplar, topic.text),
          'Could not regenerate',
        ),
    };
    return readsOtherText(exemplar, topic) ? [regenerate] : [];
  }

  return {
    confirmDelete,
    toggleStar: () => runAction(toggleItemStar(services, item)),

    moveBy(offset) {
      const library = services.store.getLibrary();
      const topicData = requireTopicData(library, item.topicId);
      const siblings: AudioItem[] = isExemplar(item)
        ? topicData.exemplars
        : listTakes(topicData);
      const target: AudioItem | undefined =
        siblings[siblings.indexOf(item) + offset];
      if (target) {
        runAction(moveItem(services, item, target.id));
      }
    },

    openMenu: () =>
      showMenu({
        title: name,
        actions: [
          {
            title: 'Rename',
            icon: Pencil,
            onPress: () =>
              promptText({
                title: 'Rename',
                label: 'Name',
                initialText: name,
                submitLabel: 'Save',
                onSubmit: submitName,
              }),
          },
          {
            title: 'Tags',
            icon: Tag,
            onPress: () => openOverlay(<TagPickerSheet item={item} />),
          },
          ...(isExemplar(item)
            ? listExemplarActions(item)
            : listRecordingActions(item)),
          {
            title: 'Delete',
            icon: Trash2,
            isDestructive: true,
            onPress: confirmDelete,
          },
        ],
      }),
  };
}

import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { shadows } from '../../../design/colors';
import { createThemedStyles } from '../../../design/theme';
import { radii } from '../../../design/tokens';
import { useRecording } from '../../../hooks/useRecording';
import { useServices } from '../../../hooks/useServices';
import type { TopicData } from '../../../types/library';
import { Icon } from '../../../ui/Icon';
import { Spinner } from '../../../ui/Spinner';
import { Touchable } from '../../../ui/Touchable';
import { useRecordTake } from '../useRecordTake';

/**
 * One element for Record and Stop, so that it keeps a screen reader's focus.
 * Its name changes at the tap, before the microphone could record the announcement.
 */
export function RecordButton({
  topicData,
}: {
  topicData: TopicData;
}): ReactElement {
  const styles = useStyles();
  const { recording } = useServices();
  const status = useRecording(state => state.status);
  const recordTake = useRecordTake(topicData);
  return (
    <Touchable
      label={status === 'idle' ? 'Record' : 'Stop recording'}
      onPress={
        status === 'idle'
          ? recordTake
          : () => recording.stopRecording('stopped')
      }
      style={styles.button}
    >
      {status === 'idle' && <Icon glyph={Mic} size={26} color="onRecord" />}
      {status === 'recording' && (
        <Icon glyph={Square} size={22} color="onRecord" isFilled />
      )}
      {(status === 'starting' || status === 'saving') && (
        <Spinner color="onRecord" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.record,
    boxShadow: shadows.record,
  },
}));

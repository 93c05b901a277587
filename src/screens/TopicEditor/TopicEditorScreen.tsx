import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TagPicker } from '../../components/TagPicker';
import { useBusyAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { findOrCreateTag } from '../../services/tags';
import { createTopic, editTopic } from '../../services/topics';
import { findTopicData } from '../../storage/queries';
import {
  countCharacters,
  findInputError,
  MAX_TEXT_LENGTH,
  TopicInputSchema,
  type TopicInput,
} from '../../types/inputs';
import type { Topic } from '../../types/records';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollPage } from '../../ui/ScrollPage';
import { SectionLabel } from '../../ui/SectionLabel';
import { TextField } from '../../ui/TextField';
import { useDialogs } from '../../ui/useDialogs';
import { IpaField } from './IpaField';
import { StickyIpaKeys } from './IpaKeys';
import { useIpaEditor } from './useIpaEditor';
import { useRegenerationOffer } from './useRegenerationOffer';

type TextFieldName = 'title' | 'text' | 'ipa';

const TEXT_FIELD_NAMES: TextFieldName[] = ['title', 'text', 'ipa'];

function createInitialInput(topic: Topic | undefined): TopicInput {
  return {
    title: topic?.title ?? '',
    text: topic?.text ?? '',
    ipa: topic?.ipa ?? '',
    tagIds: topic?.tagIds ?? [],
  };
}

export function TopicEditorScreen({
  navigation,
  route,
}: ScreenProps<'TopicEditor'>): ReactElement {
  const { topicId } = route.params;
  const services = useServices();
  const { askConfirmation } = useDialogs();
  const { isBusy, runAction } = useBusyAction();
  const offerRegeneration = useRegenerationOffer();
  const [initialInput] = useState(() =>
    createInitialInput(
      topicId
        ? findTopicData(services.store.getLibrary(), topicId)?.topic
        : undefined,
    ),
  );
  const [input, setInput] = useState(initialInput);
  const [draftTagName, setDraftTagName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [savedTopicId, setSavedTopicId] = useState<string | null>(null);
  const ipaEditor = useIpaEditor(input.ipa, ipa => changeInput({ ipa }));

  const isChanged = JSON.stringify(input) !== JSON.stringify(initialInput);
  usePreventRemove(isChanged && !savedTopicId, async ({ data }) => {
    const isConfirmed = await askConfirmation({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  // Leaves after a render, so that the guard above is already off.
  useEffect(() => {
    if (savedTopicId && topicId) {
      navigation.goBack();
    } else if (savedTopicId) {
      navigation.replace('TopicDetail', { topicId: savedTopicId });
    }
  }, [navigation, savedTopicId, topicId]);

  function changeInput(changes: Partial<TopicInput>): void {
    setInput(current => ({ ...current, ...changes }));
  }

  function changeText(text: string): void {
    changeInput({ text });
    if (ipaEditor.isFilledFrom(input.text)) {
      ipaEditor.fillFromText(text);
    }
  }

  function findFieldError(name: TextFieldName): string | null {
    return findInputError(TopicInputSchema.entries[name], input[name]);
  }

  /** An empty field is not an error until the user tries to save. */
  function findVisibleError(name: TextFieldName): string | null {
    return isSubmitted || input[name].trim() ? findFieldError(name) : null;
  }

  async function saveTopic(): Promise<void> {
    const tagIds = new Set(input.tagIds);
    if (draftTagName.trim()) {
      tagIds.add(await findOrCreateTag(services, draftTagName));
    }
    const finalInput = { ...input, tagIds: [...tagIds] };
    if (topicId) {
      await editTopic(services, topicId, finalInput);
      offerRegeneration(topicId, initialInput.text);
    }
    setSavedTopicId(topicId ?? (await createTopic(services, finalInput)));
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (!TEXT_FIELD_NAMES.some(findFieldError)) {
      runAction(saveTopic(), 'Could not save the topic');
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={topicId ? 'Edit topic' : 'New topic'}
        exitKind="close"
        onExit={navigation.goBack}
        trailing={
          <Button
            label="Save"
            size="small"
            disabled={isBusy || savedTopicId !== null}
            onPress={submitForm}
          />
        }
      />
      <ScrollPage>
        <TextField
          label="Title"
          placeholder="Title"
          variant="title"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          autoFocus={!topicId}
          value={input.title}
          errorMessage={findVisibleError('title')}
          onChangeText={title =>
            changeInput({ title: title.replace(/\s*\n\s*/g, ' ') })
          }
        />
        <SectionLabel
          title="Practice text"
          trailing={
            <AppText variant="small" color="secondaryText" isTabular>
              {countCharacters(input.text).toLocaleString('en-US')} /{' '}
              {MAX_TEXT_LENGTH.toLocaleString('en-US')}
            </AppText>
          }
        />
        <TextField
          label="Practice text"
          placeholder="A word, a sentence or a whole speech"
          multiline
          value={input.text}
          errorMessage={findVisibleError('text')}
          onChangeText={changeText}
          style={styles.practiceText}
        />
        <IpaField
          editor={ipaEditor}
          practiceText={input.text}
          errorMessage={findVisibleError('ipa')}
        />
        <SectionLabel title="Tags" />
        <TagPicker
          selectedIds={input.tagIds}
          onChange={tagIds => changeInput({ tagIds })}
          onDraftChange={setDraftTagName}
        />
      </ScrollPage>
      <StickyIpaKeys editor={ipaEditor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  practiceText: { minHeight: 120, maxHeight: 260 },
});

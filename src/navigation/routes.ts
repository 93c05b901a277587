import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Exercise } from '../services/handsFree/handsFreeSession';
import type { TabName } from '../types/library';

export type RootStackParams = {
  TopicList: undefined;
  /** Without a topicId it creates a topic. */
  TopicEditor: { topicId?: string };
  /** `itemId` is a take, an exemplar or an attempt to open on `tab`. */
  TopicDetail: { topicId: string; tab?: TabName; itemId?: string };
  HandsFree: { exercise: Exercise; text: string; ipa?: string };
  VideoSearch: { url: string; phrase: string };
  Search: undefined;
  Storage: undefined;
  TopicStorage: { topicId: string };
  BulkTrim: undefined;
  Backup: undefined;
  Settings: undefined;
  Tags: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

export type RootNavigation = ScreenProps<keyof RootStackParams>['navigation'];

import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native';
import { createThemedStyles } from '../../design/theme';
import { AppText } from '../../ui/AppText';
import { createSnippet } from './snippet';

interface HighlightedTextProps extends ComponentProps<typeof AppText> {
  text: string;
  foldedQuery: string;
}

/** Shows the part of `text` around the match, or its start when there is none. */
export function HighlightedText({
  text,
  foldedQuery,
  ...props
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const snippet = createSnippet(text, foldedQuery);
  return (
    <AppText numberOfLines={2} {...props}>
      {snippet ? (
        <>
          {snippet.prefix}
          <Text style={styles.match}>{snippet.match}</Text>
          {snippet.suffix}
        </>
      ) : (
        text
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: { color: colors.recordingText, backgroundColor: colors.recordingTint },
}));

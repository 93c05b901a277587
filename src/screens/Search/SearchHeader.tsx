import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { createThemedStyles, useColors } from '../../design/theme';
import {
  COMPACT_FONT_SCALE,
  fonts,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../design/tokens';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';

interface SearchHeaderProps {
  query: string;
  onChange(query: string): void;
  onBack(): void;
}

export function SearchHeader({
  query,
  onChange,
  onBack,
}: SearchHeaderProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.header}>
      <IconButton
        label="Back"
        icon={ChevronLeft}
        variant="round"
        onPress={onBack}
      />
      <View style={styles.field}>
        <Icon glyph={Search} size={18} color="secondaryText" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label="Search"
          placeholder="Search topics and takes"
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={onChange}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            label="Clear search"
            icon={CircleX}
            color="secondaryText"
            onPress={clearQuery}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
}));

import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';

interface StarButtonProps {
  /** The name of what is starred. */
  name: string;
  isStarred: boolean;
  onPress(): void;
}

export function StarButton({
  name,
  isStarred,
  onPress,
}: StarButtonProps): ReactElement {
  return (
    <IconButton
      label={`${isStarred ? 'Unstar' : 'Star'} ${name}`}
      icon={Star}
      color={isStarred ? 'star' : 'secondaryText'}
      isFilled={isStarred}
      onPress={onPress}
    />
  );
}

import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';

interface LicenseSheetProps {
  name: string;
  license: string;
  paragraphs: string[];
}

export function LicenseSheet({
  name,
  license,
  paragraphs,
}: LicenseSheetProps): ReactElement {
  const { closeOverlay } = useOverlays();
  return (
    <Sheet
      title={name}
      message={license}
      footer={
        <Button label="Done" variant="secondary" onPress={closeOverlay} />
      }
    >
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} variant="caption" selectable>
          {paragraph}
        </AppText>
      ))}
    </Sheet>
  );
}

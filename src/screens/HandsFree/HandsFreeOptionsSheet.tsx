import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { updateSettings } from '../../services/settings';
import type { AppSettings } from '../../types/records';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/overlays';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { SwitchRow } from '../../ui/SwitchRow';

const MAX_ROUND_COUNT = 50;

export function HandsFreeOptionsSheet(): ReactElement {
  const services = useServices();
  const runAction = useAction();
  const { closeOverlay } = useOverlays();
  const { handsFreeRoundCount, handsFreeCompare } = useLibrary(
    ({ settings }) => settings,
  );

  function changeSettings(changes: Partial<AppSettings>): void {
    runAction(updateSettings(services, changes));
  }

  return (
    <Sheet
      title="Hands-free options"
      footer={<Button label="Done" onPress={closeOverlay} />}
    >
      <RowGroup variant="plain">
        <ListRow
          title="Rounds"
          trailing={
            <Stepper
              name="rounds"
              valueText={String(handsFreeRoundCount)}
              value={handsFreeRoundCount}
              min={1}
              max={MAX_ROUND_COUNT}
              step={1}
              onChange={value => changeSettings({ handsFreeRoundCount: value })}
            />
          }
        />
        <SwitchRow
          title="Compare after each round"
          subtitle="Hear your take and the exemplar before the next round"
          value={handsFreeCompare}
          onChange={value => changeSettings({ handsFreeCompare: value })}
        />
      </RowGroup>
    </Sheet>
  );
}

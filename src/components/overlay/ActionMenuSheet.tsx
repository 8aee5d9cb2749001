import {useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import type {IconName} from '../Icon';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress(): void;
  description?: string;
  isDestructive?: boolean;
}

interface ActionMenuSheetProps extends Pick<BottomSheetProps, 'visible' | 'title' | 'subtitle' | 'onClose'> {
  actions: readonly MenuAction[];
}

/** Runs the chosen action after the sheet has closed, so that the action can present a native dialog. */
export function ActionMenuSheet({actions, ...sheetProps}: ActionMenuSheetProps): ReactElement {
  const chosenActionRef = useRef<MenuAction>(null);

  function chooseAction(action: MenuAction): void {
    chosenActionRef.current = action;
    sheetProps.onClose();
  }

  function runChosenAction(): void {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet {...sheetProps} onClosed={runChosenAction}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            variant="plain"
            title={action.label}
            subtitle={action.description}
            titleTone={action.isDestructive ? 'danger' : undefined}
            leading={
              <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'primary'} size="small" />
            }
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

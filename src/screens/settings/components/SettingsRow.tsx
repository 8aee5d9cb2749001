import type {ReactElement} from 'react';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress?(): void;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

/** A row of a DividedCard. */
export function SettingsRow({
  icon,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  ...textProps
}: SettingsRowProps): ReactElement {
  return (
    <ListRow
      variant="plain"
      leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      titleTone={isDestructive ? 'danger' : undefined}
      hasChevron={hasChevron}
      onPress={onPress}
      {...textProps}
    />
  );
}

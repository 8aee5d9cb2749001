import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface FullScreenHeaderProps {
  title: string;
  onClose(): void;
  /** One IconButton. */
  children?: ReactNode;
}

/** The header of a dark, full-screen view such as the camera. Its parent pads for the status bar. */
export function FullScreenHeader({title, onClose, children}: FullScreenHeaderProps): ReactElement {
  useAnnouncement(title);
  return (
    <View className="h-14 flex-row items-center px-1.5">
      <IconButton icon="close" label="Close" tone="on-fill" size={26} onPress={onClose} />
      <Text role="heading" variant="title" tone="on-fill" numberOfLines={1} className="flex-1 text-center">
        {title}
      </Text>
      <View className="w-11">{children}</View>
    </View>
  );
}

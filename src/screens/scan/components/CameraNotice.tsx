import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';

const CONTENT_STYLE = {flexGrow: 1, justifyContent: 'center', padding: 24} as const;

export interface CameraNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** Takes the viewfinder's position when there is no camera picture. */
export function CameraNotice({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: CameraNoticeProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={CONTENT_STYLE}>
      <View className="w-full max-w-md items-center gap-2 self-center">
        <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-viewer">
          <Icon name={icon} size={36} tone="on-fill" />
        </View>
        <Text role="heading" variant="heading" tone="on-fill" className="text-center">
          {title}
        </Text>
        <Text tone="on-fill-muted" className="text-center">
          {message}
        </Text>
        <View className="mt-4 gap-2.5 self-stretch">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      </View>
    </ScrollView>
  );
}

import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {IllustrationName} from '../assets/illustrations';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {Button, type ButtonProps} from './Button';
import {Illustration} from './Illustration';
import {Text} from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** For use inside a card or sheet. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const isDense = useLayoutSize().isShort || isCompact;
  return (
    <View className={`w-full max-w-md self-center px-2 ${isDense ? 'gap-4 py-3' : 'gap-6 py-7'}`}>
      <View className="items-center gap-2">
        <Illustration name={illustration} size={isDense ? 104 : 168} />
        <Text role="heading" variant={isCompact ? 'section' : 'heading'} className="mt-2 text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View className="gap-2.5">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
      {children}
    </View>
  );
}

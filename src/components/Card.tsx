import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useTheme} from '../theme/ThemeContext';

const SHAPE_CLASS_NAMES = {
  card: {radius: 'rounded-card', padding: 'p-4'},
  row: {radius: 'rounded-row', padding: 'px-3.5 py-3'},
};
const OUTLINE_CLASS_NAMES = {
  default: 'border-border',
  primary: 'border-accent',
  warning: 'border-warning-line',
  danger: 'border-danger-line',
};

export interface CardProps {
  shape?: keyof typeof SHAPE_CLASS_NAMES;
  outline?: keyof typeof OUTLINE_CLASS_NAMES;
  isPadded?: boolean;
  onPress?(): void;
  onLongPress?(): void;
  className?: string;
  'aria-label'?: string;
  testID?: string;
  children: ReactNode;
}

export function Card({
  shape = 'card',
  outline = 'default',
  isPadded = true,
  onPress,
  onLongPress,
  className = '',
  ...props
}: CardProps): ReactElement {
  const {shadows} = useTheme();
  const {radius, padding} = SHAPE_CLASS_NAMES[shape];
  const cardClassName = `border bg-surface ${radius} ${isPadded ? padding : ''} ${OUTLINE_CLASS_NAMES[outline]} ${className}`;
  const style = {boxShadow: shadows.card};
  if (!onPress) return <View className={cardClassName} style={style} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={`active:opacity-70 ${cardClassName}`}
      style={style}
      {...props}
    />
  );
}

export function Divider({className = ''}: {className?: string}): ReactElement {
  return <View className={`h-px bg-border ${className}`} />;
}

/** A card with a divider between each two children. */
export function DividedCard({
  className = '',
  children,
}: Pick<CardProps, 'className' | 'children'>): ReactElement {
  return (
    <Card isPadded={false} className={`px-4 py-0.5 ${className}`}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

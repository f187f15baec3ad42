import { View } from 'react-native';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

/** A plain view without `onPress`, so that static content is not announced as a button. */
export function OptionalPressable(props: ScalePressableProps) {
  if (props.onPress) return <ScalePressable {...props} />;
  return <View style={props.style}>{props.children}</View>;
}

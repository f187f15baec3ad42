import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

// react-native-maps ships no Jest mock. These views expose the props that they receive.

export const mapCommands = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
  setCamera: jest.fn(),
};

export const Marker = View;
export const Polyline = View;

export function UrlTile(props: ViewProps) {
  return <View testID="UrlTile" {...props} />;
}

interface MapViewMockProps extends ViewProps {
  ref: Ref<typeof mapCommands>;
  provider?: string;
}

export default function MapView({ ref, provider = 'default', ...props }: MapViewMockProps) {
  useImperativeHandle(ref, () => mapCommands);
  return <View testID="MapView" {...{ provider, ...props }} />;
}

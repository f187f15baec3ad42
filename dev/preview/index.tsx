import { App } from '@wayfinch/mobile/src/App';
import { createAppRuntime } from '@wayfinch/mobile/src/runtime/createAppRuntime';
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createPreviewAdapters } from './src/createPreviewAdapters';

const runtime = createAppRuntime(createPreviewAdapters());

registerRootComponent(() => (
  <SafeAreaProvider>
    <App runtime={runtime} />
  </SafeAreaProvider>
));

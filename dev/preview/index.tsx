import './src/polyfills';
import { App } from '@wayfinch/mobile/src/App';
import { createAppRuntime } from '@wayfinch/mobile/src/runtime/createAppRuntime';
import { RuntimeContext } from '@wayfinch/mobile/src/runtime/RuntimeContext';
import { registerRootComponent } from 'expo';
import { createPreviewAdapters } from './src/createPreviewAdapters';
import { PreviewFrame } from './src/frame/PreviewFrame';
import { preloadIllustrations } from './src/preloadIllustrations';

addEventListener('load', () => preloadIllustrations());

const runtime = createAppRuntime(createPreviewAdapters());

registerRootComponent(() => (
  <RuntimeContext value={runtime}>
    <PreviewFrame>
      <App runtime={runtime} />
    </PreviewFrame>
  </RuntimeContext>
));

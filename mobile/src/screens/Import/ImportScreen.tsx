import { useEffect, useEffectEvent } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { RootScreenProps } from '../../navigation/routes';
import { ImportIntro } from './ImportIntro';
import { ImportLayout } from './ImportLayout';
import { findLinkError, LinkForm } from './LinkForm';
import { RecentImports } from './RecentImports';
import { ScreenshotButton } from './ScreenshotButton';
import { StartImportFeedback } from './StartImportFeedback';
import { useStartImport } from './useStartImport';

export function ImportScreen({ route }: RootScreenProps<'Import'>) {
  const starter = useStartImport();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const sharedRequest = route.params?.sharedRequest;
  const sharedLink = sharedRequest && 'text' in sharedRequest ? sharedRequest : undefined;

  const startSharedImport = useEffectEvent(() => {
    const linkError = sharedLink && findLinkError(sharedLink.text);
    if (sharedRequest && !linkError) starter.startImport(sharedRequest);
  });
  useEffect(() => startSharedImport(), []);

  return (
    <ImportLayout>
      {!isKeyboardVisible && <ImportIntro />}
      <StartImportFeedback starter={starter} />
      <LinkForm sharedLink={sharedLink} starter={starter} />
      <ScreenshotButton starter={starter} variant="secondary" />
      <RecentImports />
    </ImportLayout>
  );
}

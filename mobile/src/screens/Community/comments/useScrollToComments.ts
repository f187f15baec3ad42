import type { PostComment } from '@wayfinch/common';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

/** The end of the header stays in view: the post's actions and the title of the comments. */
const VISIBLE_HEADER_HEIGHT = 100;

/** For a list of comments whose header is the post. Scrolls once `shouldScroll` becomes true. */
export function useScrollToComments(shouldScroll: boolean) {
  const listRef = useRef<FlatList<PostComment>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const isMeasured = headerHeight > 0;

  function measureHeader({ nativeEvent }: LayoutChangeEvent) {
    setHeaderHeight(nativeEvent.layout.height);
  }

  function scrollToComments() {
    listRef.current?.scrollToOffset({ offset: headerHeight - VISIBLE_HEADER_HEIGHT });
  }

  const scrollOnOpen = useEffectEvent(scrollToComments);
  useEffect(() => {
    if (shouldScroll && isMeasured) scrollOnOpen();
  }, [shouldScroll, isMeasured]);

  return { listRef, measureHeader, scrollToComments };
}

import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Scrolls the view of a post to its comment section, which reports its layout to `onLayout`. */
export function useScrollToComments(opensAtComments: boolean, areCommentsLoaded: boolean) {
  const scrollRef = useRef<ScrollView>(null);
  const sectionOffsetRef = useRef(0);
  // A target waits for the layout that contains the comments to show.
  const pendingTargetRef = useRef<'first' | 'last' | null>(opensAtComments ? 'first' : null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    sectionOffsetRef.current = layout.y;
    if (!areCommentsLoaded) return;

    const target = pendingTargetRef.current;
    pendingTargetRef.current = null;
    if (target === 'first') scrollRef.current?.scrollTo({ y: layout.y, animated: false });
    if (target === 'last') scrollRef.current?.scrollToEnd();
  }

  function scrollToComments() {
    scrollRef.current?.scrollTo({ y: sectionOffsetRef.current });
  }

  function scrollToNextComment() {
    pendingTargetRef.current = 'last';
  }

  return { scrollRef, onLayout, scrollToComments, scrollToNextComment };
}

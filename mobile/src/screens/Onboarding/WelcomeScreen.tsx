import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Mascot } from '../../components/Mascot';
import { TextLink } from '../../components/TextLink';
import { colors, spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { SignedOutScreenProps } from '../../navigation/signedOutRoutes';
import { AssistantArtwork } from './slides/AssistantArtwork';
import { ImportArtwork } from './slides/ImportArtwork';
import { PageIndicator } from './slides/PageIndicator';
import { PassportArtwork } from './slides/PassportArtwork';
import { RouteArtwork } from './slides/RouteArtwork';

const slides = [
  { name: 'assistant', Artwork: AssistantArtwork },
  { name: 'import', Artwork: ImportArtwork },
  { name: 'route', Artwork: RouteArtwork },
  { name: 'passport', Artwork: PassportArtwork },
] as const;

const HEADER_HEIGHT = 52;
const MAX_TITLE_FONT_SCALE = 1.1;

export function WelcomeScreen({ navigation }: SignedOutScreenProps<'Welcome'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isShortScreen = useIsShortScreen();
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const isLastSlide = slideIndex === slides.length - 1;

  function openSignIn() {
    navigation.navigate('Email');
  }

  function showNextSlide() {
    pagerRef.current?.scrollTo({ x: (slideIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { top: insets.top }]}>
        <Mascot size={34} />
        <AppText variant="titleSmall" style={styles.appName}>
          {t('common:appName')}
        </AppText>
        <TextLink
          label={t('skip')}
          color={colors.textSecondary}
          onPress={openSignIn}
          style={styles.skipLink}
        />
      </View>
      <ScrollView
        ref={pagerRef}
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {slides.map(({ name, Artwork }, index) => (
          <View key={name} aria-hidden={index !== slideIndex} style={[styles.slide, { width }]}>
            <View aria-hidden style={styles.artwork}>
              <Artwork topInset={insets.top + HEADER_HEIGHT} />
            </View>
            <View style={styles.texts}>
              <AppText
                role="heading"
                variant={isShortScreen ? 'titleSmall' : 'display'}
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              >
                {t(`slides.${name}.title`)}
              </AppText>
              <AppText
                variant={isShortScreen ? 'body' : 'bodyLarge'}
                color={colors.textSecondary}
                style={!isShortScreen && styles.message}
              >
                {t(`slides.${name}.message`)}
              </AppText>
            </View>
          </View>
        ))}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.xs) + 14 }]}>
        <PageIndicator pageIndex={slideIndex} pageCount={slides.length} />
        <Button
          label={isLastSlide ? t('getStarted') : t('common:continue')}
          onPress={isLastSlide ? openSignIn : showNextSlide}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xxl,
    zIndex: 1,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  appName: { flex: 1 },
  skipLink: { justifyContent: 'flex-end' },
  slide: { height: '100%', overflow: 'hidden' },
  artwork: { flex: 1, pointerEvents: 'none' },
  texts: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  message: { minHeight: 72 },
  footer: { gap: spacing.xxl, paddingHorizontal: spacing.xxl, paddingTop: spacing.xxl },
});

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  BrandLogo,
  Column,
  Entrance,
  FocusedStatusBar,
  Gradient,
  OfflineBanner,
  useBottomPadding,
} from '../../components';
import { SignInForm } from '../../features/auth/components/SignInForm';
import { WelcomeArtwork } from '../../features/auth/components/WelcomeArtwork';
import { t } from '../../i18n';
import { useSlots } from '../../services/SlotsContext';
import { createThemedStyles, gradients, radii, spacing } from '../../theme';
import type { ScreenProps } from '../screenProps';

/** Space below the focused field for its hint and the submit button. */
const KEYBOARD_CLEARANCE = 140;
const NARROW_WIDTH = 388;
const SHORT_HEIGHT = 640;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const { WelcomeSlot } = useSlots();
  const { width, height } = useWindowDimensions();
  const headlineVariant = width < NARROW_WIDTH ? 'title' : 'display';
  return (
    <Column flex style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar style="light" />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Gradient colors={gradients.home} direction="vertical" style={styles.hero}>
          <Column style={styles.texts}>
            <BrandLogo />
          </Column>
          <WelcomeArtwork />
          <Entrance index={4} style={styles.texts}>
            <AppText
              variant={headlineVariant}
              role="heading"
              color="onGradient"
              maxFontSizeMultiplier={1}
            >
              {`${t('auth.welcome.headline')}\n`}
              <AppText
                variant={headlineVariant}
                role="none"
                color="highlight"
                maxFontSizeMultiplier={1}
              >
                {t('auth.welcome.headlineEmphasis')}
              </AppText>
            </AppText>
            {height >= SHORT_HEIGHT && (
              <AppText color="onGradientMuted">{t('auth.welcome.tagline')}</AppText>
            )}
          </Entrance>
        </Gradient>
        <Column style={[styles.sheet, { paddingBottom }]}>
          <OfflineBanner floating />
          <SignInForm onCodeSent={(identifier) => navigation.navigate('SignInCode', identifier)} />
          {WelcomeSlot && <WelcomeSlot />}
        </Column>
      </KeyboardAwareScrollView>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: gradients.home[0] },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    paddingTop: spacing.lg,
    paddingBottom: radii.sheet + spacing.xl,
    overflow: 'hidden',
  },
  texts: { gap: spacing.sm, paddingHorizontal: 20 },
  sheet: {
    marginTop: -radii.sheet,
    padding: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));

import { applyOpacity, colors } from '../config/theme';

interface ButtonColors {
  backgroundColor: string;
  color: string;
  borderColor?: string;
  borderWidth?: number;
}

export const buttonVariants = {
  /** The main action; drawn with the primary gradient. */
  primary: { backgroundColor: colors.primary, color: colors.text },
  secondary: { backgroundColor: colors.raised, color: colors.text },
  solid: { backgroundColor: colors.primary, color: colors.text },
  ghost: { backgroundColor: 'transparent', color: colors.textSecondary },
  destructive: { backgroundColor: applyOpacity(colors.error, 0.14), color: colors.error },
  light: { backgroundColor: colors.card, color: colors.cardText },
  /** Over a map. */
  frosted: {
    backgroundColor: colors.frosted,
    color: colors.text,
    borderColor: colors.borderStrong,
    borderWidth: 1,
  },
  /** Over a cover or photo. */
  scrim: { backgroundColor: colors.scrim, color: colors.text },
  cardPrimary: { backgroundColor: colors.cardText, color: colors.text },
  cardSecondary: { backgroundColor: colors.cardRaised, color: colors.cardText },
  cardTinted: { backgroundColor: colors.cardLinkTint, color: colors.cardLink },
  cardGhost: { backgroundColor: 'transparent', color: colors.cardTextMuted },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof buttonVariants;

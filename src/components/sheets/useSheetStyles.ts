import { createThemedStyles, radii, spacing } from '../../theme';

export const useSheetStyles = createThemedStyles(({ colors, shadows }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 42,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));

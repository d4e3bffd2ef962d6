import { CONTROL_HEIGHT, createThemedStyles, radii, spacing, typography } from '../../theme';

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentSoft}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 3px ${colors.dangerSoft}` },
  // The box shows the focus, so the input has no outline of its own.
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 4,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));

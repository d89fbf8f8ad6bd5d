import {createThemedStyles} from '../theme/createThemedStyles';
import {getTint} from '../theme/themes';
import {radii, spacing} from '../theme/tokens';

/** Shared by the controls that look like a text input. */
export const useInputStyles = createThemedStyles(({colors}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  focused: {borderColor: colors.accent, boxShadow: `0 0 0 3px ${getTint(colors.accent)}`},
  invalid: {borderColor: colors.out},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 88, textAlignVertical: 'top'},
}));

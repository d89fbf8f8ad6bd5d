import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Illustration} from '../../../components/Illustration';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';

interface DropZoneProps {
  label: string;
  isLoading: boolean;
  onPress(): void;
}

export function DropZone({label, isLoading, onPress}: DropZoneProps): ReactElement {
  const {t} = useTranslation('transfer');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={styles.zone}>
      <Illustration name="file" />
      <View style={styles.action}>
        {isLoading && <Spinner color="onPrimary" />}
        <Text variant="rowTitle" color="onPrimary" isCentered style={styles.label}>
          {isLoading ? t('import.reading') : label}
        </Text>
      </View>
      <Text variant="secondary" isCentered>
        {t('import.chooseHint')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  zone: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.chart,
    backgroundColor: colors.card,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.button,
    backgroundColor: colors.primary,
  },
  label: {flexShrink: 1},
}));

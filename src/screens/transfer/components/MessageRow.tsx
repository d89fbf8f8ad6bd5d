import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {RowMessage} from '../../../features/transfer/rowMessages';
import {spacing} from '../../../theme/tokens';

export function MessageRow({
  row,
  message,
  isError,
}: RowMessage & {isError?: boolean}): ReactElement {
  const {t} = useTranslation('transfer');
  const color = isError ? 'out' : 'accent';
  return (
    <View accessible style={styles.row}>
      <Icon name={isError ? 'alert-circle' : 'information-outline'} size={20} color={color} />
      <View style={styles.texts}>
        {row !== null && (
          <Text variant="bodyStrong" color={color} style={styles.text}>
            {t('review.row', {row})}
          </Text>
        )}
        <Text style={styles.text}>{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
  text: {fontSize: 14, lineHeight: 20},
});

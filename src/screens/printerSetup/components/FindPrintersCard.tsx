import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {RowContent} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {spacing} from '../../../theme/tokens';

export function FindPrintersCard({onPress}: {onPress(): void}): ReactElement {
  const {t} = useTranslation('printerSetup');
  const styles = useStyles();
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.row}>
          <RowContent
            icon="printer-search"
            title={t('findCard.title')}
            subtitle={t('findCard.message')}
          />
        </View>
        <Button icon="magnify" label={t('findCard.action')} onPress={onPress} />
      </Card>
      <View style={styles.row}>
        <View style={styles.rule} />
        <Text variant="secondary" isCentered style={styles.dividerLabel}>
          {t('findCard.divider')}
        </Text>
        <View style={styles.rule} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {borderColor: colors.chart},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  rule: {flex: 1, height: 1, backgroundColor: colors.track},
  dividerLabel: {flexShrink: 1},
}));

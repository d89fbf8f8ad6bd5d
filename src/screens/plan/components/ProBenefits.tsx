import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {RowContent} from '../../../components/ListRow';
import {Logo} from '../../../components/Logo';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {getTint} from '../../../theme/themes';
import {spacing} from '../../../theme/tokens';

const BENEFITS = [
  {key: 'printers', icon: 'printer-outline'},
  {key: 'alerts', icon: 'bell-ring-outline'},
  {key: 'insights', icon: 'chart-box-outline'},
] as const;

export function ProBenefits({headline}: {headline: string}): ReactElement {
  const {t} = useTranslation('plan');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.hero}>
        <Logo size={48} />
        <Text role="heading" variant="heading" style={styles.headline}>
          {headline}
        </Text>
      </View>
      {BENEFITS.map(({key, icon}) => (
        <View key={key} accessible style={styles.benefit}>
          <RowContent
            icon={icon}
            title={t(`benefits.${key}.title`)}
            subtitle={t(`benefits.${key}.description`)}
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {paddingTop: 0, overflow: 'hidden'},
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.lg,
    padding: spacing.lg,
    backgroundColor: getTint(colors.accent),
  },
  headline: {flex: 1},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
}));

import {useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormTextField} from '../../../components/FormTextField';
import {Icon} from '../../../components/Icon';
import {SwitchRow} from '../../../components/SwitchRow';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {selectReadablePrinters} from '../../../features/autoRead/autoReadSelectors';
import {
  parseConnection,
  type PrinterFormValues,
} from '../../../features/printerSetup/printerFormValues';
import {MAX_OPTIONAL_TEXT_LENGTH} from '../../../features/validation/fieldSchemas';
import {useAppSelector} from '../../../hooks/useStore';
import {MIN_TARGET_SIZE, spacing} from '../../../theme/tokens';

interface ConnectionCardProps {
  printerId?: string;
  isTesting: boolean;
  onTest(): void;
  onFind(): void;
  /** Called when the address changes or auto-read is switched. */
  onTargetChange(): void;
}

export function ConnectionCard({
  printerId,
  isTesting,
  onTest,
  onFind,
  onTargetChange,
}: ConnectionCardProps): ReactElement {
  const {t} = useTranslation('printerSetup');
  const {values, errors, isSubmitting, setFieldValue} = useFormikContext<PrinterFormValues>();
  const [isAdvancedOpen, setIsAdvancedOpen] = useState(values.snmp_community !== '');
  const [wasTestRequested, setWasTestRequested] = useState(false);
  const address = parseConnection(values)?.ip_address;
  const addressOwner = useAppSelector(state =>
    selectReadablePrinters(state).find(
      ({id, ip_address}) => ip_address === address && id !== printerId,
    ),
  );

  function getAddressHint(): string | undefined {
    if (addressOwner && !isSubmitting) {
      return t('connection.addressInUse', {name: addressOwner.name});
    }
    return address ? undefined : t('connection.addressHint');
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        icon="wifi"
        title={t('connection.autoRead')}
        isOn={values.auto_read}
        onChange={isOn => {
          onTargetChange();
          void setFieldValue('auto_read', isOn);
        }}
      />
      {values.auto_read && (
        <>
          <FormTextField
            name="ip_address"
            label={t('connection.address')}
            placeholder={t('connection.addressPlaceholder')}
            hint={getAddressHint()}
            {...(wasTestRequested && {error: errors.ip_address})}
            keyboardType="decimal-pad"
            autoCorrect={false}
            onChangeText={onTargetChange}
            trailing={
              <Button
                variant="tinted"
                size="compact"
                label={t('connection.test')}
                isLoading={isTesting}
                onPress={() => {
                  setWasTestRequested(true);
                  onTest();
                }}
              />
            }
          />
          <View style={styles.links}>
            <Button
              variant="text"
              size="compact"
              icon="magnify"
              label={t('connection.find')}
              onPress={onFind}
            />
            <Touchable
              aria-label={t('connection.advanced')}
              aria-expanded={isAdvancedOpen}
              onPress={() => setIsAdvancedOpen(!isAdvancedOpen)}
              style={styles.advanced}>
              <Text variant="secondaryStrong" color="textSecondary">
                {t('connection.advanced')}
              </Text>
              <Icon name={isAdvancedOpen ? 'chevron-up' : 'chevron-down'} size={18} />
            </Touchable>
          </View>
          {isAdvancedOpen && (
            <View style={styles.community}>
              <FormTextField
                name="snmp_community"
                label={t('connection.community')}
                placeholder="public"
                hint={t('connection.communityHint')}
                maxLength={MAX_OPTIONAL_TEXT_LENGTH}
                autoCapitalize="none"
                autoCorrect={false}
              />
            </View>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs, gap: 0},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
  advanced: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
  },
  community: {paddingBottom: spacing.md},
});

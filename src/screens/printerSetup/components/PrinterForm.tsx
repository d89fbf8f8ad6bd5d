import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FormScreen} from '../../../components/FormScreen';
import {FormTextField} from '../../../components/FormTextField';
import {ScrollIntoView} from '../../../components/ScrollIntoView';
import {selectNeedsProForPrinter} from '../../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import {spacing} from '../../../theme/tokens';
import {usePrinterForm, type PrinterFormOptions} from '../usePrinterForm';
import {ConnectionCard} from './ConnectionCard';
import {DraftSection} from './DraftSection';
import {FindPrintersCard} from './FindPrintersCard';
import {TestResult} from './TestResult';

export function PrinterForm(options: PrinterFormOptions): ReactElement {
  const {t} = useTranslation('printerSetup');
  const navigation = useAppNavigation();
  const needsPro = useAppSelector(selectNeedsProForPrinter);
  const {formik, test, startTest, discardTest, setDrafts} = usePrinterForm(options);
  const {printer, original, discovered} = options;
  const {values, isSubmitting, submitCount} = formik;
  const isBlankForm = !printer && !original;
  const isDiscovered = values.auto_read && values.ip_address === discovered?.address;
  const action = printer ? 'save' : 'add';
  const count = values.drafts.filter(({isSelected}) => isSelected).length;

  function getSubtitle(): string | undefined {
    if (isDiscovered) {
      return t('foundOnWifi');
    }
    return original ? t('copyOf', {name: original.name}) : printer?.name;
  }

  function openFindPrinters(): void {
    navigation.navigate('FindPrinters', {printerId: printer?.id, isOpenedFromForm: true});
  }

  function suggestForModel(): void {
    setDrafts(values.drafts);
  }

  return (
    <FormikProvider value={formik}>
      <FormScreen
        title={t(isBlankForm ? 'title.add' : `title.${printer ? 'edit' : 'duplicate'}`)}
        subtitle={getSubtitle()}
        footer={
          <Button
            label={count === 0 ? t(action) : t(`${action}WithCartridges`, {count})}
            isLoading={isSubmitting}
            onPress={formik.submitForm}
          />
        }>
        {/* Saving the first printer also reaches the limit, just before the form closes. */}
        {!printer && needsPro && submitCount === 0 && (
          <Banner icon="crown-outline" message={t('needsPro')} />
        )}
        {isBlankForm && !values.auto_read && <FindPrintersCard onPress={openFindPrinters} />}
        <FormTextField
          name="name"
          label={t('name')}
          placeholder={t('namePlaceholder')}
          nextField={values.auto_read && !isDiscovered ? 'ip_address' : 'location'}
        />
        <ConnectionCard
          printerId={printer?.id}
          isTesting={test.status === 'running'}
          onTest={startTest}
          onFind={openFindPrinters}
          onTargetChange={discardTest}
        />
        {test.status !== 'idle' && (
          <ScrollIntoView key={test.status}>
            <TestResult test={test} printer={printer} />
          </ScrollIntoView>
        )}
        {test.status !== 'running' && test.status !== 'passed' && (
          <DraftSection offersSets={isBlankForm} onChange={setDrafts} />
        )}
        <FormTextField
          name="location"
          label={t('location')}
          placeholder={t('locationPlaceholder')}
          nextField="brand"
        />
        <View style={styles.row}>
          <View style={styles.brand}>
            <FormTextField
              name="brand"
              label={t('brand')}
              placeholder={t('brandPlaceholder')}
              autoCapitalize="words"
              autoCorrect={false}
              nextField="model"
            />
          </View>
          <View style={styles.model}>
            <FormTextField
              name="model"
              label={t('model')}
              placeholder={t('modelPlaceholder')}
              autoCorrect={false}
              onBlur={suggestForModel}
            />
          </View>
        </View>
      </FormScreen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg, columnGap: spacing.md},
  brand: {flexGrow: 1, flexBasis: 120},
  model: {flexGrow: 2, flexBasis: 140},
});

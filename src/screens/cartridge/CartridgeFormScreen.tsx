import type {StaticScreenProps} from '@react-navigation/native';
import {FormikProvider, useFormik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmDialog';
import {Field} from '../../components/Field';
import {FilterChips} from '../../components/FilterChips';
import {FormScreen} from '../../components/FormScreen';
import {FormTextField} from '../../components/FormTextField';
import {cartridgeSchema} from '../../features/cartridges/cartridgeSchema';
import {selectCartridge} from '../../features/cartridges/cartridgeSelectors';
import {
  createCartridge,
  deleteCartridge,
  updateCartridge,
} from '../../features/cartridges/cartridgeThunks';
import {selectPrinter} from '../../features/printers/printerSelectors';
import {getFieldErrors, parseFields} from '../../features/validation/validateFields';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDiscardWarning} from '../../hooks/useDiscardWarning';
import {useDispatchWithToast} from '../../hooks/useDispatchWithToast';
import {useAppSelector} from '../../hooks/useStore';
import type {Cartridge, Printer} from '../../services/api/types';
import {spacing} from '../../theme/tokens';
import {getChangedFields} from '../../utils/collections';
import {MarkerField} from '../autoRead/MarkerField';
import {MissingRecordScreen} from '../printer/MissingRecordScreen';
import {getCartridgeFormValues, type CartridgeFormValues} from './cartridgeFormValues';
import {ColorAndNameFields} from './components/ColorAndNameFields';
import {PartNumberField} from './components/PartNumberField';
import {UnitCostField} from './components/UnitCostField';

const SUPPLY_TYPES = ['toner', 'ink', 'drum', 'waste', 'other'] as const;

export function CartridgeFormScreen({
  route,
}: StaticScreenProps<{printerId: string; cartridgeId?: string}>): ReactElement {
  const {t} = useTranslation('cartridge');
  const {printerId, cartridgeId} = route.params;
  const printer = useAppSelector(state => selectPrinter(state, printerId));
  const cartridge = useAppSelector(state =>
    cartridgeId ? selectCartridge(state, cartridgeId) : undefined,
  );
  if (!printer || (cartridgeId && !cartridge)) {
    return <MissingRecordScreen title={t('title')} kind={printer ? 'cartridge' : 'printer'} />;
  }
  return <CartridgeForm printer={printer} cartridge={cartridge} />;
}

interface CartridgeFormProps {
  printer: Printer;
  /** Undefined for a new cartridge. */
  cartridge: Cartridge | undefined;
}

function CartridgeForm({printer, cartridge}: CartridgeFormProps): ReactElement {
  const {t} = useTranslation(['cartridge', 'common']);
  const navigation = useAppNavigation();
  const askConfirmation = useConfirm();
  const dispatchWithToast = useDispatchWithToast();
  const [initialValues] = useState(() => getCartridgeFormValues(cartridge));
  const form = useFormik({
    initialValues,
    validate: values => getFieldErrors(cartridgeSchema, values),
    onSubmit: saveCartridge,
  });
  const allowLeaving = useDiscardWarning(form.dirty);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function saveCartridge(values: CartridgeFormValues): Promise<void> {
    const fields = parseFields(cartridgeSchema, values);
    const thunk = cartridge
      ? updateCartridge(
          cartridge.id,
          getChangedFields(parseFields(cartridgeSchema, initialValues), fields),
        )
      : createCartridge(printer.id, fields);
    if (await dispatchWithToast(thunk, t('form.saved', {name: fields.name}))) {
      closeForm();
    }
  }

  async function confirmDeletion({id, name}: Cartridge): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('deletion.title', {name}),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      closeForm();
      await dispatchWithToast(deleteCartridge(id), t('deletion.done', {name}));
    }
  }

  return (
    <FormikProvider value={form}>
      <FormScreen
        title={t(cartridge ? 'actions.edit' : 'form.addTitle')}
        subtitle={printer.name}
        footer={
          <Button label={t('form.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        }>
        <ColorAndNameFields />
        <PartNumberField printerId={printer.id} />
        <View style={styles.columns}>
          <View style={styles.column}>
            <FormTextField
              name="level_pct"
              label={t('form.level')}
              suffix="%"
              inputMode="numeric"
              selectTextOnFocus
              nextField="threshold_pct"
            />
          </View>
          <View style={styles.column}>
            <FormTextField
              name="threshold_pct"
              label={t('form.threshold')}
              suffix="%"
              inputMode="numeric"
              selectTextOnFocus
              nextField="unit_cost"
            />
          </View>
        </View>
        <UnitCostField />
        <Field label={t('form.supplyType')} isOptional>
          <FilterChips
            label={t('form.supplyType')}
            options={SUPPLY_TYPES.map(value => ({value, label: t(`common:supplyType.${value}`)}))}
            value={form.values.supply_type}
            onChange={supplyType => form.setFieldValue('supply_type', supplyType)}
          />
        </Field>
        <MarkerField
          printerId={printer.id}
          value={form.values.marker_index}
          onChange={markerIndex => form.setFieldValue('marker_index', markerIndex)}
        />
        {cartridge && (
          <Button
            variant="destructiveText"
            icon="trash-can-outline"
            label={t('deletion.confirm')}
            onPress={() => confirmDeletion(cartridge)}
          />
        )}
      </FormScreen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.md},
  column: {flex: 1},
});

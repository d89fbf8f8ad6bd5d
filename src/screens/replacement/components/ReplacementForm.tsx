import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmDialog';
import {DateField} from '../../../components/DateField';
import {FormScreen} from '../../../components/FormScreen';
import {FormTextField} from '../../../components/FormTextField';
import {ListGroup} from '../../../components/ListGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import {deleteReplacement} from '../../../features/replacements/replacementThunks';
import {selectSpareCount} from '../../../features/stock/stockSelectors';
import {useDispatchWithToast} from '../../../hooks/useDispatchWithToast';
import {useAppSelector} from '../../../hooks/useStore';
import type {Cartridge, Replacement} from '../../../services/api/types';
import {getToday} from '../../../utils/dates';
import {CartridgeSummary} from '../../cartridge/CartridgeSummary';
import {CostField} from '../../cartridge/CostField';
import {useCartridgeSubtitle} from '../../cartridge/useCartridgeSubtitle';
import {useReplacementForm} from '../useReplacementForm';

interface ReplacementFormProps {
  title: string;
  cartridge: Cartridge;
  /** Undefined for a new replacement. */
  replacement: Replacement | undefined;
}

export function ReplacementForm({
  title,
  cartridge,
  replacement,
}: ReplacementFormProps): ReactElement {
  const {t} = useTranslation('cartridge', {keyPrefix: 'replacement'});
  const askConfirmation = useConfirm();
  const dispatchWithToast = useDispatchWithToast();
  const subtitle = useCartridgeSubtitle(cartridge);
  const spareCount = useAppSelector(state => selectSpareCount(state, cartridge.part_number)) ?? 0;
  const {form, isBackdated, hasLaterReplacement, hasSameDayReplacement, resetsLevel} =
    useReplacementForm(cartridge, replacement);
  const levelText = t(resetsLevel ? 'levelChange' : 'levelUnchanged', {value: cartridge.level_pct});

  async function confirmDeletion({id}: Replacement): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatchWithToast(deleteReplacement(id));
    }
  }

  return (
    <FormikProvider value={form}>
      <FormScreen
        title={title}
        subtitle={subtitle}
        footer={
          <Button label={t('save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        }>
        {!replacement && (
          <CartridgeSummary
            cartridge={cartridge}

            caption={levelText}
          />
        )}
        <DateField
          label={t('date')}
          value={form.values.replaced_on}
          maximumDate={getToday()}
          error={form.errors.replaced_on}
          onChange={date => form.setFieldValue('replaced_on', date)}
        />
        {!replacement && hasSameDayReplacement && <Banner tone="low" message={t('sameDay')} />}
        {!replacement && (isBackdated || spareCount > 0) && (
          <ListGroup>
            {isBackdated && (
              <SwitchRow
                icon="gauge-full"
                title={t('resetsLevel')}
                subtitle={t(hasLaterReplacement ? 'hasLaterHint' : 'resetsLevelHint')}
                isOn={resetsLevel}
                onChange={isOn => form.setFieldValue('resetsLevelChoice', isOn)}
              />
            )}
            {spareCount > 0 && (
              <SwitchRow
                icon="package-variant"
                title={t('takesSpare')}
                subtitle={t('sparesInStock', {count: spareCount})}
                isOn={form.values.takesSpare}
                onChange={isOn => form.setFieldValue('takesSpare', isOn)}
              />
            )}
          </ListGroup>
        )}
        <CostField name="cost" label={t('cost')} nextField="note" />
        <FormTextField
          name="note"
          label={t('note')}
          placeholder={t('notePlaceholder')}
          isOptional
          multiline
        />
        {replacement && (
          <Button
            variant="destructiveText"
            icon="trash-can-outline"
            label={t('deletion.confirm')}
            onPress={() => confirmDeletion(replacement)}
          />
        )}
      </FormScreen>
    </FormikProvider>
  );
}

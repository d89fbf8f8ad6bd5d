import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectKnownUnitCents} from '../../../features/cartridges/partSuggestions';
import {useMoneyFormatter} from '../../../hooks/useMoneyFormatter';
import {useAppSelector} from '../../../hooks/useStore';
import {toAmount} from '../../../utils/money';
import type {CartridgeFormValues} from '../cartridgeFormValues';
import {CostField} from '../CostField';
import {Suggestions} from './Suggestions';

export function UnitCostField(): ReactElement {
  const {t} = useTranslation('cartridge', {keyPrefix: 'form'});
  const formatMoney = useMoneyFormatter();
  const {values, setFieldValue} = useFormikContext<CartridgeFormValues>();
  const knownCents = useAppSelector(state => selectKnownUnitCents(state, values.part_number));
  return (
    <>
      <CostField name="unit_cost" label={t('unitCost')} />
      {values.unit_cost === '' && knownCents !== null && (
        <Suggestions
          suggestions={[
            {
              label: formatMoney(knownCents),
              onPress: () => setFieldValue('unit_cost', toAmount(knownCents)),
            },
          ]}
        />
      )}
    </>
  );
}

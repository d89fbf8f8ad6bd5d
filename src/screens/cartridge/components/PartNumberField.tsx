import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {FormTextField} from '../../../components/FormTextField';
import {selectPartSuggestions} from '../../../features/cartridges/partSuggestions';
import {useAppSelector} from '../../../hooks/useStore';
import type {Cartridge} from '../../../services/api/types';
import {joinTexts} from '../../../utils/joinTexts';
import type {CartridgeFormValues} from '../cartridgeFormValues';
import {Suggestions} from './Suggestions';

export function PartNumberField({printerId}: {printerId: string}): ReactElement {
  const {t} = useTranslation('cartridge', {keyPrefix: 'form'});
  const {values, initialValues, setValues} = useFormikContext<CartridgeFormValues>();
  const {part_number: text, color} = values;
  const matches = useAppSelector(
    state => selectPartSuggestions(state, {printer_id: printerId, color, text}),
    shallowEqual,
  );
  const isSavedValue = text !== '' && text === initialValues.part_number;

  function copyFromCartridge(source: Cartridge): void {
    setValues({
      ...values,
      part_number: source.part_number,
      name: values.name || source.name,
      unit_cost: values.unit_cost || (source.unit_cost ?? ''),
      color: color ?? source.color,
      supply_type: values.supply_type ?? source.supply_type,
    });
  }

  const suggestions = matches.map(match => ({
    label: joinTexts([match.part_number, match.name]),
    onPress: () => copyFromCartridge(match),
  }));
  return (
    <>
      <FormTextField
        name="part_number"
        label={t('partNumber')}
        placeholder={t('partNumberPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="level_pct"
      />
      {!isSavedValue && <Suggestions suggestions={suggestions} />}
    </>
  );
}

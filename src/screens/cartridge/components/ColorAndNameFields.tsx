import {useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ColorDot} from '../../../components/ColorDot';
import {Field} from '../../../components/Field';
import {FilterChips, type ChipOption} from '../../../components/FilterChips';
import {FormTextField} from '../../../components/FormTextField';
import {inferColor} from '../../../features/cartridges/inferColor';
import type {SupplyColor} from '../../../platform/printerTypes';
import type {CartridgeFormValues} from '../cartridgeFormValues';

const COMMON_COLORS: SupplyColor[] = ['black', 'cyan', 'magenta', 'yellow', 'tri-color'];
const RARE_COLORS: SupplyColor[] = ['photoblack', 'lightcyan', 'lightmagenta', 'gray'];
const MORE = 'more';

/** A chosen colour fills in the name, and a typed name chooses the colour, until both are set. */
export function ColorAndNameFields(): ReactElement {
  const {t} = useTranslation(['cartridge', 'common']);
  const {values, setValues, setFieldValue} = useFormikContext<CartridgeFormValues>();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isColorChosen, setIsColorChosen] = useState(values.color !== null);
  const getColorName = (color: SupplyColor | null): string =>
    color ? t(`common:color.${color}`) : '';

  const hasAllColors = isExpanded || RARE_COLORS.some(color => color === values.color);
  const options: ChipOption<SupplyColor | typeof MORE | null>[] = [
    ...[...COMMON_COLORS, ...(hasAllColors ? RARE_COLORS : [])].map(color => ({
      value: color,
      label: getColorName(color),
      leading: <ColorDot color={color} />,
    })),
    hasAllColors
      ? {value: null, label: t('form.noColor')}
      : {value: MORE, label: t('form.moreColors')},
  ];

  function chooseColor(color: SupplyColor | typeof MORE | null): void {
    setIsExpanded(hasAllColors || color === MORE);
    if (color !== MORE) {
      const isDefaultName = ['', getColorName(values.color)].includes(values.name.trim());
      setIsColorChosen(true);
      setValues({...values, color, name: isDefaultName ? getColorName(color) : values.name});
    }
  }

  function inferColorFromName(name: string): void {
    if (!isColorChosen) {
      setFieldValue('color', inferColor(name), false);
    }
  }

  return (
    <>
      <Field label={t('form.color')}>
        <FilterChips
          label={t('form.color')}
          options={options}
          value={values.color}
          onChange={chooseColor}
        />
      </Field>
      <FormTextField
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        nextField="part_number"
        onChangeText={inferColorFromName}
      />
    </>
  );
}

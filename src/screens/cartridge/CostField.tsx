import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components/FormTextField';
import {selectCurrency} from '../../features/workspace/workspaceSelectors';
import {useAppSelector} from '../../hooks/useStore';

interface CostFieldProps {
  name: string;
  label: string;
  nextField?: string;
}

/** An optional amount in the workspace's currency, bound to the formik field `name`. */
export function CostField(props: CostFieldProps): ReactElement {
  const {t} = useTranslation('cartridge');
  const currency = useAppSelector(selectCurrency);
  return (
    <FormTextField
      isOptional
      inputMode="decimal"
      placeholder={t('form.costPlaceholder')}
      suffix={currency}
      {...props}
    />
  );
}

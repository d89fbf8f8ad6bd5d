import {useFormik} from 'formik';
import type {FormikContextType} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {replacementSchema} from '../../features/replacements/replacementSchema';
import {selectCartridgeReplacements} from '../../features/replacements/replacementSelectors';
import {logReplacement, updateReplacement} from '../../features/replacements/replacementThunks';
import {selectStockUse} from '../../features/stock/stockSelectors';
import {getFieldErrors, parseFields} from '../../features/validation/validateFields';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDiscardWarning} from '../../hooks/useDiscardWarning';
import {useDispatchWithToast} from '../../hooks/useDispatchWithToast';
import {useAppSelector} from '../../hooks/useStore';
import type {Cartridge, Replacement} from '../../services/api/types';
import type {AppThunk} from '../../store';
import {getChangedFields} from '../../utils/collections';
import {getToday} from '../../utils/dates';

export interface ReplacementFormValues {
  replaced_on: string;
  cost: string;
  note: string;
  /** Null until the user changes the switch of a backdated replacement. */
  resetsLevelChoice: boolean | null;
  takesSpare: boolean;
}

interface ReplacementFormState {
  form: FormikContextType<ReplacementFormValues>;
  isBackdated: boolean;
  hasLaterReplacement: boolean;
  hasSameDayReplacement: boolean;
  resetsLevel: boolean;
}

/** Logs a replacement of `cartridge`, or edits `replacement`, and then leaves the screen. */
export function useReplacementForm(
  cartridge: Cartridge,
  replacement: Replacement | undefined,
): ReplacementFormState {
  const {t} = useTranslation('cartridge', {keyPrefix: 'replacement'});
  const navigation = useAppNavigation();
  const dispatchWithToast = useDispatchWithToast();
  const replacements = useAppSelector(state => selectCartridgeReplacements(state, cartridge.id));
  const [initialValues] = useState<ReplacementFormValues>(() => ({
    replaced_on: replacement?.replaced_on ?? getToday(),
    cost: (replacement ? replacement.cost : cartridge.unit_cost) ?? '',
    note: replacement?.note ?? '',
    resetsLevelChoice: null,
    takesSpare: true,
  }));
  const form = useFormik({
    initialValues,
    validate: values => getFieldErrors(replacementSchema, values),
    onSubmit: saveReplacement,
  });
  const allowLeaving = useDiscardWarning(form.dirty);

  const {replaced_on: date, resetsLevelChoice} = form.values;
  const otherDates = replacements
    .filter(({id}) => id !== replacement?.id)
    .map(({replaced_on}) => replaced_on);
  const isBackdated = date < getToday();
  const hasLaterReplacement = otherDates.some(otherDate => otherDate > date);
  const resetsLevel = !isBackdated || (resetsLevelChoice ?? !hasLaterReplacement);

  function createSaveThunk(values: ReplacementFormValues): AppThunk<Promise<unknown>> {
    const fields = parseFields(replacementSchema, values);
    if (replacement) {
      return updateReplacement(
        replacement.id,
        getChangedFields(parseFields(replacementSchema, initialValues), fields),
      );
    }
    return (dispatch, getState) => {
      const stock_use = selectStockUse(
        getState(),
        cartridge.id,
        values.takesSpare,
        fields.replaced_on,
      );
      return dispatch(
        logReplacement(cartridge.id, {...fields, resets_level: resetsLevel, stock_use}),
      );
    };
  }

  async function saveReplacement(values: ReplacementFormValues): Promise<void> {
    if (await dispatchWithToast(createSaveThunk(values), t(replacement ? 'saved' : 'logged'))) {
      allowLeaving();
      navigation.goBack();
    }
  }

  // While the form saves, `otherDates` may already hold the new replacement.
  const hasSameDayReplacement = !form.isSubmitting && otherDates.includes(date);
  return {form, isBackdated, hasLaterReplacement, hasSameDayReplacement, resetsLevel};
}

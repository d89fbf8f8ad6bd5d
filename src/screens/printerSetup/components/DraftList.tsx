import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Checkbox} from '../../../components/Checkbox';
import {FormTextField} from '../../../components/FormTextField';
import {Text} from '../../../components/Text';
import {formatMarkerLevel} from '../../../features/autoRead/describeReading';
import type {CartridgeDraft} from '../../../features/printerSetup/cartridgeDrafts';
import type {PrinterFormValues} from '../../../features/printerSetup/printerFormValues';
import type {Marker} from '../../../platform/printerTypes';
import {MIN_TARGET_SIZE, spacing} from '../../../theme/tokens';
import {joinTexts} from '../../../utils/joinTexts';
import {SupplySummary} from './SupplySummary';

function hasPartNumberField({isSelected, partNumberSource}: CartridgeDraft): boolean {
  return isSelected && (partNumberSource === 'typed' || partNumberSource === 'suggested');
}

/** The form's drafts, each with a checkbox and, unless it is known, a part number field. */
export function DraftList({markers = []}: {markers?: Marker[]}): ReactElement {
  const {t} = useTranslation('printerSetup');
  const {values, setFieldValue} = useFormikContext<PrinterFormValues>();
  const {drafts} = values;

  function renderDraft(draft: CartridgeDraft, index: number): ReactElement {
    const {name, color, supply_type, isSelected, suggestedFrom = ''} = draft;
    const marker: Marker | undefined = markers[draft.marker_index ?? -1];
    const hasField = hasPartNumberField(draft);
    const partNumber = hasField ? undefined : draft.part_number;
    const nextIndex = drafts.findIndex(
      (other, otherIndex) => otherIndex > index && hasPartNumberField(other),
    );
    return (
      <View key={index} style={styles.draft}>
        <Checkbox
          label={joinTexts([name, partNumber, marker && formatMarkerLevel(marker)], ', ')}
          isChecked={isSelected}
          onChange={isChecked => setFieldValue(`drafts.${index}.isSelected`, isChecked)}>
          <SupplySummary {...{name, marker, color}} detail={partNumber} supplyType={supply_type} />
        </Checkbox>
        {hasField && (
          <View style={[styles.field, marker && styles.fieldUnderBar]}>
            <FormTextField
              name={`drafts.${index}.part_number`}
              label={t('cartridges.partNumber', {name})}
              isLabelHidden
              placeholder={t('cartridges.partNumberPlaceholder')}
              hint={
                draft.partNumberSource === 'suggested'
                  ? t('cartridges.suggestedFrom', {name: suggestedFrom})
                  : undefined
              }
              nextField={nextIndex < 0 ? undefined : `drafts.${nextIndex}.part_number`}
              autoCapitalize="characters"
              autoCorrect={false}
              onChangeText={() => setFieldValue(`drafts.${index}.partNumberSource`, 'typed', false)}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      {drafts.map(renderDraft)}
      {drafts.some(draft => hasPartNumberField(draft) && draft.partNumberSource === 'typed') && (
        <Text variant="secondary">{t('cartridges.partNumberHint')}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  draft: {marginLeft: -spacing.sm},
  field: {marginLeft: MIN_TARGET_SIZE + spacing.xs},
  fieldUnderBar: {marginTop: spacing.xs, marginBottom: spacing.xs},
});

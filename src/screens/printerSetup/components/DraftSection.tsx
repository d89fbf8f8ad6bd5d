import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Field} from '../../../components/Field';
import {FilterChips} from '../../../components/FilterChips';
import {
  CARTRIDGE_SETS,
  createSetDrafts,
  findCartridgeSet,
  type CartridgeDraft,
} from '../../../features/printerSetup/cartridgeDrafts';
import type {PrinterFormValues} from '../../../features/printerSetup/printerFormValues';
import {spacing} from '../../../theme/tokens';
import {DraftList} from './DraftList';

interface DraftSectionProps {
  offersSets: boolean;
  onChange(drafts: CartridgeDraft[]): void;
}

/** The cartridges to create when no printer has reported any. */
export function DraftSection({offersSets, onChange}: DraftSectionProps): ReactElement | null {
  const {t} = useTranslation('printerSetup');
  const {drafts} = useFormikContext<PrinterFormValues>().values;
  if (!offersSets && drafts.length === 0) {
    return null;
  }
  return (
    <Field label={t('cartridges.label')}>
      {offersSets && (
        <FilterChips
          label={t('cartridges.label')}
          options={CARTRIDGE_SETS.map(set => ({value: set, label: t(`cartridges.set.${set}`)}))}
          value={findCartridgeSet(drafts)}
          onChange={set => set && onChange(createSetDrafts(set, drafts))}
        />
      )}
      {drafts.length > 0 && (
        <Card style={[styles.card, offersSets && styles.cardUnderChips]}>
          <DraftList />
        </Card>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingVertical: spacing.md},
  cardUnderChips: {marginTop: spacing.sm},
});
